import { getCoveredHeight, getDefaultPosition, getSheetHeights } from './sheet-position';

const HEIGHTS = { collapsed: 90, half: 400, full: 700 };

it.each([
  [{ layout: 'sheet' }, 'half'],
  [{ layout: 'sheet', isForm: true }, 'full'],
  [{ layout: 'sheet', isTextLarge: true }, 'full'],
  [{ layout: 'sheet', isForm: true, isPanelCollapsed: true }, 'collapsed'],
  [{ layout: 'bottom', isForm: true }, 'half'],
  [{ layout: 'bottom', isForm: true, isKeyboardVisible: true }, 'full'],
  [{ layout: 'bottom', isKeyboardVisible: true }, 'half'],
  [{ layout: 'bottom', isPanelExpanded: true }, 'full'],
  [{ layout: 'bottom', isPanelCollapsed: true }, 'half'],
] as const)('positions the sheet for %j at %s', (panelState, expectedPosition) => {
  expect(getDefaultPosition(panelState)).toBe(expectedPosition);
});

it("limits the height of a phone's half sheet below the fleet", () => {
  const options = { layout: 'sheet', isFleetShown: true, isTextLarge: false } as const;

  expect(getSheetHeights(800, options).half).toBe(getSheetHeights(700, options).half);
});

it("leaves the map unchanged behind a phone's full sheet", () => {
  expect(getCoveredHeight('sheet', HEIGHTS, 'full')).toBe(HEIGHTS.half);
});

it("keeps the map's content above a tablet's full sheet", () => {
  expect(getCoveredHeight('bottom', HEIGHTS, 'full')).toBe(HEIGHTS.full);
});
