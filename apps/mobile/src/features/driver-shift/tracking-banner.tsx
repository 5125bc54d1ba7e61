import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDriverServices } from '../../driver/driver-hooks';
import { Banner } from '../../ui/banner';
import { shadows } from '../../ui/tokens';
import { LOCATION_PROBLEM_TEXTS } from './location-problem-texts';
import type { ShiftActor } from './use-shift-actor';

/** Shows the tracker's `problem`, if any. A press repeats the location checks and restarts the tracking. */
export function TrackingBanner({ actor }: { actor: ShiftActor }): ReactElement | null {
  const problem = useStore(useDriverServices().tracker.store, (state) => state.problem);
  if (!problem) return null;

  const texts =
    problem === 'stopped'
      ? {
          title: 'Location sharing has stopped',
          message: 'Tap to restart it. Open sky helps, and so does turning off battery saver.',
        }
      : { title: LOCATION_PROBLEM_TEXTS[problem].title, message: "Dispatch can't see you. Tap to fix it." };
  return (
    <Banner
      tone="danger"
      icon={MapPinOff}
      {...texts}
      style={{ boxShadow: shadows.raised }}
      onPress={() => actor.send({ type: 'start' })}
    />
  );
}
