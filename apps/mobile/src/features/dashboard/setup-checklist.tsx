import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Card } from '../../ui/card';
import { IconTile, type IconComponent } from '../../ui/icon';
import { ListRow, RowContent } from '../../ui/list-row';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsPanelWide } from '../trips/panel-layout';

export interface SetupStep {
  icon: IconComponent;
  title: string;
  hint: string;
  isDone: boolean;
  onPress: () => void;
}

function StepIcon({ step: { icon, isDone } }: { step: SetupStep }): ReactElement {
  return <IconTile icon={isDone ? Check : icon} tone={isDone ? 'success' : 'info'} size={40} />;
}

function describeStep({ title, hint, isDone }: SetupStep): ComponentProps<typeof RowContent> {
  return isDone ? { title, subtitle: 'Done', subtitleColor: 'success' } : { title, subtitle: hint };
}

function StepList({ steps }: { steps: SetupStep[] }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card isFlush>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          {...describeStep(step)}
          leading={<StepIcon step={step} />}
          hasChevron
          hasDivider={index < steps.length - 1}
          isDisabled={!isOnline}
          onPress={step.onPress}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

function StepTiles({ steps }: { steps: SetupStep[] }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Row gap="md" align="stretch">
      {steps.map((step) => (
        <Card key={step.title} isFlush style={[styles.tile, !isOnline && styles.disabled]}>
          <Touchable feedback="highlight" disabled={!isOnline} onPress={step.onPress} style={styles.tileContent}>
            <StepIcon step={step} />
            <RowContent {...describeStep(step)} />
          </Touchable>
        </Card>
      ))}
    </Row>
  );
}

export function SetupChecklist({ steps, importButton }: { steps: SetupStep[]; importButton: ReactNode }): ReactElement {
  const isWide = useIsPanelWide();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Column gap={isWide ? 'xl' : 'md'} padding="xl" style={!isWide && styles.belowTabs}>
      <Column>
        <Text role="heading" variant="subheading">
          Set up your fleet
        </Text>
        <Text variant="secondary" color="textMuted">
          {doneCount === 0 ? 'Three steps to your first delivery.' : `${doneCount} of ${steps.length} steps done.`}
        </Text>
      </Column>
      {isWide ? <StepTiles steps={steps} /> : <StepList steps={steps} />}
      <Column gap="sm" align={isWide ? 'flex-start' : 'stretch'} style={styles.import}>
        <Text variant="secondary" color="textMuted">
          Already have trips in a spreadsheet?
        </Text>
        {importButton}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  belowTabs: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  tile: { flex: 1 },
  tileContent: { flexGrow: 1, gap: spacing.xxl, padding: spacing.lg },
  disabled: { opacity: 0.5 },
  import: { marginTop: spacing.sm },
});
