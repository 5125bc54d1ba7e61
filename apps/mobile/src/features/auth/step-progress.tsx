import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function StepProgress({ stepNumber, stepCount }: { stepNumber: number; stepCount: number }): ReactElement {
  return (
    <Row gap="sm">
      {range(stepCount).map((index) => (
        <ProgressBar key={index} ratio={index < stepNumber ? 1 : 0} />
      ))}
      <Text variant="caption" weight="semibold" color="textMuted" isTabular>
        Step {stepNumber} of {stepCount}
      </Text>
    </Row>
  );
}
