import type { Trip } from '@fleet/contract/trips';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useDriverServices } from '../../driver/driver-hooks';
import { saveOrShowError } from '../../driver/save-or-show-error';
import { findNextStep, type TripStep } from '../../driver/trip-machine';
import { usePlatform } from '../../platform/platform-context';
import { Button } from '../../ui/button';
import { DRIVER_EVENTS } from '../driver-outbox/outbox-labels';

/** A step cannot be undone, so a double tap must not record the following one. */
const STEP_COOLDOWN_MS = 700;

export function StepButton({ trip }: { trip: Trip }): ReactElement | null {
  const { haptics } = usePlatform();
  const { tripActions } = useDriverServices();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const nextStep = findNextStep(trip.state);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setTimeout(() => setIsCoolingDown(false), STEP_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  function handleStepPress(step: TripStep): void {
    if (step === 'delivered') return router.navigate('/driver/proof');
    if (!saveOrShowError(() => tripActions.recordStep(trip, step))) return;
    haptics.play('success');
    setIsCoolingDown(true);
  }

  if (!nextStep) return null;
  return (
    <Button
      size="large"
      label={nextStep === 'delivered' ? 'Add proof of delivery' : DRIVER_EVENTS[nextStep].label}
      isDisabled={isCoolingDown}
      onPress={() => handleStepPress(nextStep)}
    />
  );
}
