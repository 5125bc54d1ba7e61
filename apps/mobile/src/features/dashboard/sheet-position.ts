import { minBy } from 'es-toolkit';

export type SheetPosition = 'collapsed' | 'half' | 'full';
export type SheetHeights = Record<SheetPosition, number>;

const SHEET_POSITIONS: readonly SheetPosition[] = ['collapsed', 'half', 'full'];

/** Shows the handle and a panel's header. */
const COLLAPSED_HEIGHT = 92;
const HALF_HEIGHT_FRACTION = 0.58;

export function getSheetHeights(fullHeight: number): SheetHeights {
  return { collapsed: COLLAPSED_HEIGHT, half: Math.round(fullHeight * HALF_HEIGHT_FRACTION), full: fullHeight };
}

export function getNearestPosition(heights: SheetHeights, height: number): SheetPosition {
  return minBy(SHEET_POSITIONS, (position) => Math.abs(heights[position] - height)) ?? 'half';
}

/** A form needs the full height, and with large text so does every panel. */
export function getInitialPosition(pathname: string, isTextLarge: boolean): SheetPosition {
  const isForm = /\/(new-trip|edit)$/.test(pathname);
  return isForm || isTextLarge ? 'full' : 'half';
}
