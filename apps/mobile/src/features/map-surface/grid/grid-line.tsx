import { omit } from 'es-toolkit';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { DOT_SPACING, type MapLineProps } from '../../../platform/map';
import { projectCoordinates } from '../../../platform/map-projection';
import { useTheme } from '../../../ui/theme';
import { useGridContext, type LinesById } from './grid-context';
import { getGridPathData, getLinePathData } from './grid-frame';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Hands the line to `GridCanvas`, because Android allocates a full-size bitmap for every `Svg`. */
export function GridLine({ coordinates, color, width, isDotted }: MapLineProps): null {
  const { setLines } = useGridContext();
  const id = useId();

  useEffect(() => {
    setLines((lines) => ({ ...lines, [id]: { coordinates, color, width, isDotted } }));
  }, [setLines, id, coordinates, color, width, isDotted]);

  useEffect(() => () => setLines((lines) => omit(lines, [id])), [setLines, id]);

  return null;
}

export function GridCanvas({ lines }: { lines: LinesById }): ReactElement {
  const { frame } = useGridContext();
  const { colors } = useTheme();
  const gridProps = useAnimatedProps(() => ({ d: getGridPathData(frame.get()) }));

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} pointerEvents="none">
      <AnimatedPath animatedProps={gridProps} stroke={colors.border} strokeWidth={1} />
      {Object.entries(lines).map(([id, line]) => (
        <LinePath key={id} {...line} />
      ))}
    </Svg>
  );
}

function LinePath({ coordinates, color, width, isDotted }: MapLineProps): ReactElement {
  const { frame } = useGridContext();
  const points = coordinates.map(projectCoordinates);
  const pathProps = useAnimatedProps(() => ({ d: getLinePathData(frame.get(), points) }));

  return (
    <AnimatedPath
      animatedProps={pathProps}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? [0.1, width * DOT_SPACING] : undefined}
    />
  );
}
