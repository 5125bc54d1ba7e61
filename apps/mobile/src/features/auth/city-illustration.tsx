import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Line, Path, Rect, Text } from 'react-native-svg';
import { darkColors, fontFamilies, lightColors } from '../../ui/tokens';
import { createStreetPath, listBlockRows, projectPoint, type GridPoint } from './city-geometry';

/** The city is a night scene in both themes. */
export const CITY_COLORS = {
  street: '#0B1120',
  roof: '#222D45',
  leftWall: '#172035',
  rightWall: '#111A2C',
  park: '#12362F',
};

const BLOCK_ROWS = listBlockRows();
const PIN_HEIGHT = 46;
const CALLOUT_OFFSET = 36;

// The part of the city that is always visible. The rest fills the parent around it.
const TRIP_VIEW_BOX = '-260 -260 520 355';
const FLEET_VIEW_BOX = '-310 -340 620 720';

const PICKUP: GridPoint = [-2, 1];
const DRIVER: GridPoint = [0, -0.3];
const DROPOFF: GridPoint = [2, -1];
const DRIVEN_PATH = createStreetPath([PICKUP, [0, 1], DRIVER]);
const REMAINING_PATH = createStreetPath([DRIVER, [0, -1], DROPOFF]);

function Pin({ point, color, children }: { point: GridPoint; color: string; children: ReactNode }): ReactElement {
  const { x, y } = projectPoint(point);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={16} ry={9} fill={color} opacity={0.25} />
      <Ellipse rx={6} ry={3.4} fill={color} />
      <Line y2={-PIN_HEIGHT} stroke={color} strokeWidth={2} />
      <G transform={`translate(0 ${-PIN_HEIGHT})`}>{children}</G>
    </G>
  );
}

function DriverPin({
  point,
  initials,
  tone,
}: {
  point: GridPoint;
  initials: string;
  tone: 'info' | 'success';
}): ReactElement {
  return (
    <Pin point={point} color={darkColors[tone]}>
      {tone === 'info' && <Circle r={34} fill={lightColors.info} opacity={0.28} />}
      <Circle r={20} fill={lightColors[tone]} stroke={lightColors.white} strokeWidth={2.5} />
      <Text y={5} textAnchor="middle" fontFamily={fontFamilies.bold} fontSize={14} fill={lightColors.white}>
        {initials}
      </Text>
    </Pin>
  );
}

function StopPin({ point, children }: { point: GridPoint; children: ReactNode }): ReactElement {
  return (
    <Pin point={point} color={lightColors.white}>
      <Rect x={-17} y={-17} width={34} height={34} rx={10} fill={lightColors.white} />
      <G fill="none" stroke={lightColors.text} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Pin>
  );
}

/** A label above the pin at `point`. */
function Callout({ point, title, detail }: { point: GridPoint; title: string; detail: string }): ReactElement {
  const { x, y } = projectPoint(point, PIN_HEIGHT + CALLOUT_OFFSET);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-66} y={-58} width={132} height={52} rx={12} fill={lightColors.white} />
      <Path d="M-7 -7L0 0L7 -7Z" fill={lightColors.white} />
      <Text y={-36} textAnchor="middle" fontFamily={fontFamilies.semibold} fontSize={14} fill={lightColors.text}>
        {title}
      </Text>
      <Text y={-18} textAnchor="middle" fontFamily={fontFamilies.medium} fontSize={12} fill={lightColors.info}>
        {detail}
      </Text>
    </G>
  );
}

/** Fills its parent. The compact illustration shows only the trip. */
export function CityIllustration({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={isCompact ? TRIP_VIEW_BOX : FLEET_VIEW_BOX}>
        {BLOCK_ROWS.map((row, index) => (
          <G key={index}>
            <Path d={row.parks} fill={CITY_COLORS.park} />
            <Path d={row.leftWalls} fill={CITY_COLORS.leftWall} />
            <Path d={row.rightWalls} fill={CITY_COLORS.rightWall} />
            <Path d={row.roofs} fill={CITY_COLORS.roof} />
          </G>
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={DRIVEN_PATH} stroke={lightColors.info} strokeWidth={16} opacity={0.25} />
          <Path d={DRIVEN_PATH} stroke={darkColors.info} strokeWidth={5} />
          <Path d={REMAINING_PATH} stroke={darkColors.info} strokeWidth={4} strokeDasharray="0.1 10" />
        </G>
        {!isCompact && (
          <>
            <DriverPin point={[-3, -1.5]} initials="CR" tone="success" />
            <DriverPin point={[-0.5, -3]} initials="MS" tone="success" />
            <DriverPin point={[3.5, 1]} initials="AV" tone="success" />
            <Callout point={DRIVER} title="Lucía Ferreira" detail="Arrives in 6 min" />
          </>
        )}
        <StopPin point={PICKUP}>
          <Path d="M0 -9L8 -4.5V4.5L0 9L-8 4.5V-4.5ZM-8 -4.5L0 0L8 -4.5M0 0V9" />
        </StopPin>
        <StopPin point={DROPOFF}>
          <Path d="M-6 9V-8H7L4 -3.5L7 1H-6" />
        </StopPin>
        <DriverPin point={DRIVER} initials="LF" tone="info" />
      </Svg>
    </View>
  );
}
