import type { ReactElement } from 'react';
import { useDriverPosition } from '../../realtime/position-hooks';
import { useTheme } from '../../ui/theme';
import { MapLine } from '../map-surface/map-surface';
import type { SceneLine } from './map-scene';

const LINE_STYLES = {
  path: { defaultColor: 'info', width: 4.5, isDotted: false },
  estimate: { defaultColor: 'text', width: 3, isDotted: true },
} as const;

function LiveLine({ line }: { line: SceneLine }): ReactElement {
  const { colors } = useTheme();
  const position = useDriverPosition(line.driverId);
  const { defaultColor, width, isDotted } = LINE_STYLES[line.kind];
  const livePoints = position ? [position] : [];

  return (
    <MapLine
      coordinates={line.kind === 'path' ? [...line.points, ...livePoints] : [...livePoints, ...line.points]}
      color={colors[line.color ?? defaultColor]}
      width={width}
      isDotted={isDotted}
    />
  );
}

export function SceneLines({ lines }: { lines: SceneLine[] }): ReactElement[] {
  return lines.map((line) => <LiveLine key={line.id} line={line} />);
}
