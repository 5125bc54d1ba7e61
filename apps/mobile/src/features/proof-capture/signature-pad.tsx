import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { SignatureDrawing } from '../../platform/files';
import { useIsTextLarge } from '../../ui/font-scale';
import { Text } from '../../ui/text';
import { createStyles, useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { getStrokeLength, toPathData, type Point } from './signature-path';

/** The drawing's coordinate system, which is independent of the pad's size on screen. */
const CANVAS = { width: 350, height: 180 };
const ASPECT_RATIO = CANVAS.width / CANVAS.height;
/** Keeps the whole pad in view in a short window. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;
/** A shorter first stroke is an accidental touch, not the start of a signature. */
const MIN_FIRST_STROKE_LENGTH = 20;

interface SignaturePadProps {
  drawing: SignatureDrawing | undefined;
  isInvalid: boolean;
  /** Called after each stroke. */
  onChange: (drawing: SignatureDrawing) => void;
}

export function SignaturePad({ drawing, isInvalid, onChange }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION * ASPECT_RATIO;
  const [padWidth, setPadWidth] = useState(CANVAS.width);
  const [strokePathData, setStrokePathData] = useState('');
  const strokePointsRef = useRef<Point[]>([]);
  const pathData = (drawing?.pathData ?? '') + strokePathData;

  function extendStroke({ x, y }: Point): void {
    const scale = CANVAS.width / padWidth;
    strokePointsRef.current.push({ x: clamp(x * scale, 0, CANVAS.width), y: clamp(y * scale, 0, CANVAS.height) });
    setStrokePathData(toPathData(strokePointsRef.current));
  }

  function endStroke(): void {
    const points = strokePointsRef.current;
    if (drawing || getStrokeLength(points) >= MIN_FIRST_STROKE_LENGTH) {
      onChange({ ...CANVAS, pathData: (drawing?.pathData ?? '') + toPathData(points) });
    }
    strokePointsRef.current = [];
    setStrokePathData('');
  }

  // A native gesture that starts on the first movement, so that the enclosing scroll view cannot take over a stroke.
  const strokeGesture = usePanGesture({
    testID: 'signature-stroke',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: extendStroke,
    onUpdate: extendStroke,
    onFinalize: endStroke,
  });

  return (
    <GestureDetector gesture={strokeGesture}>
      <View
        accessible
        role="img"
        aria-label={drawing ? 'Signature pad, signed' : 'Signature pad, empty'}
        style={[styles.pad, { maxWidth }, isInvalid && styles.invalid]}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
      >
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          {pathData === '' ? (
            <View style={styles.prompt}>
              <Text variant="secondary" color="textMuted" align="center" selectable={false}>
                {isTextLarge ? 'Recipient signs here' : 'Ask the recipient to sign here'}
              </Text>
            </View>
          ) : (
            <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
              <Path
                d={pathData}
                fill="none"
                stroke={colors.text}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pad: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
    userSelect: 'none',
  },
  invalid: { boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  content: { justifyContent: 'flex-end', pointerEvents: 'none' },
  prompt: { margin: spacing.xxl, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.inputBorder },
}));
