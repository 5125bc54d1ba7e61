import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../format/text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFontScale } from '../../ui/font-scale';
import { IconTile } from '../../ui/icon';
import { useLayoutSize } from '../../ui/layout-size';
import { RowContent } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Row } from '../../ui/stack';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { Answer, Question } from './file-questions';

const ANSWERS_WIDTH = 264;

interface QuestionsCardProps {
  questions: Question[];
  isDisabled: boolean;
  onAnswer: (answer: Answer) => void;
}

export function QuestionsCard({ questions, isDisabled, onAnswer }: QuestionsCardProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const answersWidth = useLayoutSize() === 'compact' ? '100%' : ANSWERS_WIDTH * fontScale;

  return (
    <Card isFlush>
      <SectionHeader title={`${formatCount(questions.length, 'question')} about this file`} hasDivider={false} />
      {questions.map(({ icon, text, answers }) => (
        <Row key={text} role="group" aria-label={text} isWrapping gap="sm" style={styles.question}>
          <View style={styles.text}>
            <RowContent leading={<IconTile icon={icon} tone="warning" size={32} />} title={text} maxLineCount={0} />
          </View>
          <Row isWrapping gap="sm" style={{ width: answersWidth }}>
            {answers.map((answer) => (
              <Button
                key={answer.label}
                variant="secondary"
                size="small"
                label={answer.label}
                isDisabled={isDisabled}
                onPress={() => onAnswer(answer)}
                style={{ flexGrow: 1, flexBasis: 100 * fontScale }}
              />
            ))}
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  question: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
}));
