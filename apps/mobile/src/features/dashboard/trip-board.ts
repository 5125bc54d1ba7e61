import type { Trip } from '@fleet/contract/trips';
import { partition } from 'es-toolkit';
import type { TripWithTiming } from '../trips/trip-urgency';

export type BoardSection = 'unassigned' | 'active' | 'recent';

/** A long section is collapsed at first, so that the sections below it need little scrolling. */
const COLLAPSED_ROW_COUNTS = { unassigned: 5, active: 20 } as const;

export type BoardItem = { key: string } & (
  | { type: 'header'; section: BoardSection; tripCount: number }
  | ({ type: 'unassigned' | 'active'; isFirst: boolean } & TripWithTiming)
  | { type: 'recent'; trip: Trip }
  | { type: 'toggle'; section: BoardSection; hiddenCount: number }
);

function listSectionItems(section: 'unassigned' | 'active', trips: TripWithTiming[], isExpanded: boolean): BoardItem[] {
  if (trips.length === 0) return [];
  const shownTrips = isExpanded ? trips : trips.slice(0, COLLAPSED_ROW_COUNTS[section]);
  const items: BoardItem[] = [
    { key: section, type: 'header', section, tripCount: trips.length },
    ...shownTrips.map((entry, index) => ({ key: entry.trip.id, type: section, isFirst: index === 0, ...entry })),
  ];
  if (trips.length <= COLLAPSED_ROW_COUNTS[section]) return items;
  const hiddenCount = trips.length - shownTrips.length;
  return [...items, { key: `${section}-toggle`, type: 'toggle', section, hiddenCount }];
}

function listRecentItems(trips: Trip[]): BoardItem[] {
  if (trips.length === 0) return [];
  return [
    { key: 'recent', type: 'header', section: 'recent', tripCount: trips.length },
    ...trips.map((trip): BoardItem => ({ key: `recent-${trip.id}`, type: 'recent', trip })),
  ];
}

/** The rows of the Trips tab. `currentTrips` are already sorted. */
export function listBoardItems(
  currentTrips: TripWithTiming[],
  recentTrips: Trip[],
  expandedSections: BoardSection[],
): BoardItem[] {
  const [unassignedTrips, activeTrips] = partition(currentTrips, ({ trip }) => trip.state === 'unassigned');
  return [
    ...listSectionItems('unassigned', unassignedTrips, expandedSections.includes('unassigned')),
    ...listSectionItems('active', activeTrips, expandedSections.includes('active')),
    ...listRecentItems(recentTrips),
  ];
}
