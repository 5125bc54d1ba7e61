import type { PlannedAssignment } from '@fleet/contract/dispatch-plans';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-messages';
import { formatCount } from '../../format/text';
import { usePlatform } from '../../platform/platform-context';
import { ErrorState } from '../../ui/empty-state';
import { PanelHeader } from '../../ui/panel-header';
import { Column } from '../../ui/stack';
import { showSuccessToast } from '../../ui/toast';
import { closePanel } from '../trips/panel-navigation';
import { BatchFailures } from './batch-failures';
import { useDispatchBatchMutation, useDispatchPlanQuery } from './dispatch-plan-hooks';
import { EmptyPlan } from './empty-plan';
import { PlanReview } from './plan-review';
import { PlanSkeleton } from './plan-skeleton';

function PlanContent(): ReactElement {
  const { haptics } = usePlatform();
  const planQuery = useDispatchPlanQuery();
  const dispatchBatch = useDispatchBatchMutation();

  function planAgain(): void {
    dispatchBatch.reset();
    void planQuery.refetch();
  }

  function confirmPlan(pairs: PlannedAssignment[]): void {
    dispatchBatch.mutate(pairs, {
      onSuccess: ({ dispatchedTripIds, failures }) => {
        haptics.play(failures.length === 0 ? 'success' : 'warning');
        if (failures.length > 0) return;
        showSuccessToast(`${formatCount(dispatchedTripIds.length, 'trip')} dispatched`);
        closePanel();
      },
    });
  }

  if (planQuery.isPending || planQuery.isFetching) return <PlanSkeleton />;
  if (planQuery.isError) {
    return <ErrorState title="Couldn't make a plan" message={getErrorMessage(planQuery.error)} onRetry={planAgain} />;
  }

  const plan = planQuery.data;
  if (plan.assignments.length === 0) {
    return <EmptyPlan waitingTripIds={plan.unassignedTripIds} onRetry={planAgain} />;
  }
  if (dispatchBatch.isSuccess && dispatchBatch.data.failures.length > 0) {
    return <BatchFailures assignments={plan.assignments} result={dispatchBatch.data} onPlanAgain={planAgain} />;
  }
  const isDispatching = dispatchBatch.isPending || dispatchBatch.isSuccess;
  return <PlanReview plan={plan} isDispatching={isDispatching} onConfirm={confirmPlan} />;
}

export function DispatchAllPanel(): ReactElement {
  return (
    <Column flex={1}>
      <PanelHeader title="Dispatch all" subtitle="Pickups that open within the hour" onBack={closePanel} />
      <PlanContent />
    </Column>
  );
}
