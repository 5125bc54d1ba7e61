import { minBy } from 'es-toolkit';
import type { MapScene } from '../map/map-scene';
import type { PanelLayout } from '../trips/panel-layout';

export type SheetPosition = 'collapsed' | 'half' | 'full';
export type SheetHeights = Record<SheetPosition, number>;

const SHEET_POSITIONS: readonly SheetPosition[] = ['collapsed', 'half', 'full'];

/** Shows the handle and a panel's header. */
const COLLAPSED_HEIGHTS = { defaultText: 92, largeText: 106 };

const PHONE_HEIGHT_FRACTIONS = { half: 0.6, full: 1 };
/** Shows two trips, and leaves the map enough height for the status filters and the whole fleet. */
const MAX_PHONE_HEIGHT_BELOW_FLEET = 366;
/** A tablet has the height to keep some of the map visible above a form. */
const TABLET_HEIGHT_FRACTIONS = { half: 0.48, full: 0.7 };

interface SheetOptions {
  layout: PanelLayout;
  isFleetShown: boolean;
  isTextLarge: boolean;
}

export function getSheetHeights(
  availableHeight: number,
  { layout, isFleetShown, isTextLarge }: SheetOptions,
): SheetHeights {
  const { half, full } = layout === 'sheet' ? PHONE_HEIGHT_FRACTIONS : TABLET_HEIGHT_FRACTIONS;
  const maxHalfHeight = layout === 'sheet' && isFleetShown ? MAX_PHONE_HEIGHT_BELOW_FLEET : Infinity;
  return {
    collapsed: isTextLarge ? COLLAPSED_HEIGHTS.largeText : COLLAPSED_HEIGHTS.defaultText,
    half: Math.min(Math.round(availableHeight * half), maxHalfHeight),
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

interface PanelState extends Pick<MapScene, 'isPanelCollapsed' | 'isPanelExpanded'> {
  layout: PanelLayout;
  isForm?: boolean;
  isTextLarge?: boolean;
  isKeyboardVisible?: boolean;
}

export function getDefaultPosition(state: PanelState): SheetPosition {
  // On a tablet, the half sheet leaves enough of the map, and holds a form until the keyboard covers it.
  const isPhone = state.layout === 'sheet';
  if (state.isPanelCollapsed) return isPhone ? 'collapsed' : 'half';
  if (state.isForm && (isPhone || state.isKeyboardVisible)) return 'full';
  return state.isPanelExpanded || state.isTextLarge ? 'full' : 'half';
}
