import type { PlannedAssignment } from '@fleet/contract/dispatch-plans';
import { compact, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { formatNumber } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Badge } from '../../ui/badge';
import { SectionHeader } from '../../ui/section-header';
import { StatGroup } from '../../ui/stat-group';

function sumDistances(pairs: PlannedAssignment[]): { totalM: number; savedM: number } {
  const totalM = sumBy(pairs, ({ distanceKm }) => distanceKm) * 1000;
  const oneByOneM = sumBy(pairs, ({ oneByOneDistanceKm }) => oneByOneDistanceKm) * 1000;
  return { totalM, savedM: Math.round(oneByOneM - totalM) };
}

export function PlanStats({ pairs }: { pairs: PlannedAssignment[] }): ReactElement {
  const { formatDistance } = useFormat();
  const { totalM, savedM } = sumDistances(pairs);
  return (
    <StatGroup
      stats={compact([
        { label: 'Trips', value: formatNumber(pairs.length) },
        { label: 'To pickups', value: formatDistance(totalM) },
        savedM > 0 && { label: 'Saved vs one by one', value: formatDistance(savedM), color: 'success' },
      ])}
    />
  );
}

/** The figures of `PlanStats` on one line. */
export function PlanStatsHeader({ pairs }: { pairs: PlannedAssignment[] }): ReactElement {
  const { formatDistance } = useFormat();
  const { totalM, savedM } = sumDistances(pairs);
  return (
    <SectionHeader
      title={`${formatDistance(totalM)} to pickups`}
      trailing={savedM > 0 && <Badge tone="success" label={`Saves ${formatDistance(savedM)}`} />}
    />
  );
}
