import type { Trip } from '@fleet/contract/trips';
import type { TripWithTiming } from '../trips/trip-urgency';

export type CurrentSection = 'unassigned' | 'active';
export type BoardSection = CurrentSection | 'recent';

/** A long section is collapsed at first, so that the sections below it need little scrolling. */
const COLLAPSED_ROW_COUNTS: Record<CurrentSection, number> = { unassigned: 5, active: 20 };

/** A row of the Trips tab. */
export type BoardItem = { key: string } & (
  | { type: 'header'; section: BoardSection; tripCount: number }
  | ({ type: CurrentSection; isFirst: boolean } & TripWithTiming)
  | { type: 'recent'; trip: Trip }
  | { type: 'empty'; section: CurrentSection }
  | { type: 'toggle'; section: CurrentSection; hiddenCount: number }
);

export function listCurrentItems(
  section: CurrentSection,
  sortedTrips: TripWithTiming[],
  { expandedSections, hasColumns }: { expandedSections: CurrentSection[]; hasColumns: boolean },
): BoardItem[] {
  const tripCount = sortedTrips.length;
  const header: BoardItem = { key: section, type: 'header', section, tripCount };
  if (tripCount === 0) return hasColumns ? [header, { key: `${section}-empty`, type: 'empty', section }] : [];

  const hasSectionBelow = !hasColumns || section === 'active';
  const collapsedRowCount = hasSectionBelow ? COLLAPSED_ROW_COUNTS[section] : tripCount;
  const rows = sortedTrips
    .slice(0, expandedSections.includes(section) ? tripCount : collapsedRowCount)
    .map((entry, index): BoardItem => ({ key: entry.trip.id, type: section, isFirst: index === 0, ...entry }));
  if (tripCount <= collapsedRowCount) return [header, ...rows];
  return [header, ...rows, { key: `${section}-toggle`, type: 'toggle', section, hiddenCount: tripCount - rows.length }];
}

export function listRecentItems(trips: Trip[]): BoardItem[] {
  if (trips.length === 0) return [];
  return [
    { key: 'recent', type: 'header', section: 'recent', tripCount: trips.length },
    ...trips.map((trip): BoardItem => ({ key: `recent-${trip.id}`, type: 'recent', trip })),
  ];
}
