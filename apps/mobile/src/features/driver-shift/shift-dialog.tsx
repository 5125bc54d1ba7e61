import { useSelector } from '@xstate/react';
import { router, type Href } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { Banner } from '../../ui/banner';
import { Button, type ButtonProps } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { LocationDisclosure } from './location-disclosure';
import { LOCATION_PROBLEM_TEXTS } from './location-problem-texts';
import type { ShiftActor } from './use-shift-actor';

const SHIFT_LOCKS = {
  lockedByTrip: {
    message: "You can't end your shift during a trip. Deliver it, or use Problem on the trip if you can't complete it.",
    label: 'Open trip',
    href: '/driver/trip',
  },
  lockedByUpload: {
    message: 'Dispatch still has you on a trip. You can end your shift once its last steps have uploaded.',
    label: 'Open uploads',
    href: '/driver/outbox',
  },
} as const;

interface DialogContent {
  title: string;
  body: ReactElement;
  action: ButtonProps;
}

/** One sheet serves every state, because iOS cannot present a modal while it dismisses another. */
export function ShiftDialog({ actor }: { actor: ShiftActor }): ReactElement | null {
  const { links } = usePlatform();
  const state = useSelector(actor, (snapshot) => snapshot.value);
  const problem = useSelector(actor, (snapshot) => snapshot.context.problem);

  function closeDialog(): void {
    actor.send({ type: 'dismiss' });
  }

  function openSettings(): void {
    closeDialog();
    void links.openSettings();
  }

  function openScreen(href: Href): void {
    closeDialog();
    router.navigate(href);
  }

  function findContent(): DialogContent | undefined {
    if (state === 'disclosing' || state === 'requestingPermission') {
      const isLoading = state === 'requestingPermission';
      const action = { label: 'Continue', isLoading, onPress: () => actor.send({ type: 'allow' }) };
      return { title: 'Share your location', body: <LocationDisclosure />, action };
    }
    if (state === 'lockedByTrip' || state === 'lockedByUpload') {
      const { message, label, href } = SHIFT_LOCKS[state];
      const body = <Text color="textMuted">{message}</Text>;
      return { title: 'Finish your trip first', body, action: { label, onPress: () => openScreen(href) } };
    }
    if (!problem) return undefined;
    const { title, remedy } = LOCATION_PROBLEM_TEXTS[problem];
    return {
      title,
      body: <LocationRemedy remedy={remedy} />,
      action: { label: 'Open settings', onPress: openSettings },
    };
  }

  const content = findContent();
  if (!content) return null;
  return (
    <Sheet
      title={content.title}
      onClose={closeDialog}
      footer={<Button size="large" style={styles.button} {...content.action} />}
    >
      {content.body}
    </Sheet>
  );
}

function LocationRemedy({ remedy }: { remedy: string }): ReactElement {
  return (
    <>
      <Text color="textMuted">
        Dispatch needs your exact position during a shift, to offer you trips and follow them.
      </Text>
      <Banner tone="warning" icon={MapPinOff} title={remedy} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
