import { minBy } from 'es-toolkit';
import type { PanelLayout } from '../trips/panel-layout';

export type SheetPosition = 'collapsed' | 'half' | 'full';
export type SheetHeights = Record<SheetPosition, number>;

const SHEET_POSITIONS: readonly SheetPosition[] = ['collapsed', 'half', 'full'];

/** Shows the handle and a panel's header. */
const COLLAPSED_HEIGHT = 92;

const PHONE_HEIGHT_FRACTIONS = { half: 0.58, full: 1 };
/** A tablet has the height to keep some of the map visible above a form. */
const TABLET_HEIGHT_FRACTIONS = { half: 0.48, full: 0.7 };

export function getSheetHeights(layout: PanelLayout, availableHeight: number): SheetHeights {
  const { half, full } = layout === 'sheet' ? PHONE_HEIGHT_FRACTIONS : TABLET_HEIGHT_FRACTIONS;
  return {
    collapsed: COLLAPSED_HEIGHT,
    half: Math.round(availableHeight * half),
    full: Math.round(availableHeight * full),
  };
}

/** The height at the bottom of the map that the camera and the overlays keep clear of. */
export function getCoveredHeight(layout: PanelLayout, heights: SheetHeights, position: SheetPosition): number {
  // A phone's full sheet hides the map, which stays as it was for the half sheet.
  return layout === 'sheet' && position === 'full' ? heights.half : heights[position];
}

export function getNearestPosition(heights: SheetHeights, height: number): SheetPosition {
  return minBy(SHEET_POSITIONS, (position) => Math.abs(heights[position] - height)) ?? 'half';
}

interface PanelState {
  layout: PanelLayout;
  pathname: string;
  isTextLarge: boolean;
  isPanelCollapsed: boolean;
}

export function getDefaultPosition({ layout, pathname, isTextLarge, isPanelCollapsed }: PanelState): SheetPosition {
  // A tablet's half sheet already leaves enough of the map.
  if (isPanelCollapsed) return layout === 'sheet' || isTextLarge ? 'collapsed' : 'half';
  const isForm = /\/(new-trip|edit)$/.test(pathname);
  return isForm || isTextLarge ? 'full' : 'half';
}
