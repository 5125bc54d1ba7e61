import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { SignatureDrawing } from '../../platform/files';
import { Text } from '../../ui/text';
import { createStyles, useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { getStrokeLength, toPathData, type Point } from './signature-path';

/** The drawing's coordinate system, which is independent of the pad's size on screen. */
const CANVAS = { width: 350, height: 200 };
/** A shorter first stroke is an accidental touch, not the start of a signature. */
const MIN_FIRST_STROKE_LENGTH = 20;

interface SignaturePadProps {
  drawing: SignatureDrawing | undefined;
  isInvalid: boolean;
  /** Called after each stroke. */
  onChange: (drawing: SignatureDrawing) => void;
  /** The parent has to stop scrolling during a stroke. */
  onStrokeActiveChange: (isActive: boolean) => void;
}

export function SignaturePad({ drawing, isInvalid, onChange, onStrokeActiveChange }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [padWidth, setPadWidth] = useState(CANVAS.width);
  const [strokePathData, setStrokePathData] = useState('');
  const strokeRef = useRef({ padOrigin: { x: 0, y: 0 }, points: new Array<Point>() });
  const pathData = (drawing?.pathData ?? '') + strokePathData;

  // `locationX` changes its reference view when the finger leaves the pad, so page coordinates are used.
  function extendStroke({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { padOrigin, points } = strokeRef.current;
    const scale = CANVAS.width / padWidth;
    points.push({
      x: clamp((pageX - padOrigin.x) * scale, 0, CANVAS.width),
      y: clamp((pageY - padOrigin.y) * scale, 0, CANVAS.height),
    });
    setStrokePathData(toPathData(points));
  }

  function startStroke(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    strokeRef.current = { padOrigin: { x: pageX - locationX, y: pageY - locationY }, points: [] };
    extendStroke(event);
    onStrokeActiveChange(true);
    // Stops Android's scroll view from taking over the touch.
    return true;
  }

  function endStroke(): void {
    const { points } = strokeRef.current;
    if (drawing || getStrokeLength(points) >= MIN_FIRST_STROKE_LENGTH) {
      onChange({ ...CANVAS, pathData: (drawing?.pathData ?? '') + toPathData(points) });
    }
    setStrokePathData('');
    onStrokeActiveChange(false);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={drawing ? 'Signature pad, signed' : 'Signature pad, empty'}
      style={[styles.pad, isInvalid && styles.invalid]}
      onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {pathData === '' ? (
          <View style={styles.prompt}>
            <Text variant="secondary" color="textMuted" align="center" selectable={false}>
              Ask the recipient to sign here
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
  );
}

const useStyles = createStyles(({ colors }) => ({
  pad: {
    aspectRatio: CANVAS.width / CANVAS.height,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
    userSelect: 'none',
  },
  invalid: { boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  content: { justifyContent: 'flex-end', pointerEvents: 'none' },
  prompt: { margin: spacing.xxl, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.inputBorder },
}));
