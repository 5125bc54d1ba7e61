import { useSelector } from '@xstate/react';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { useAccount } from '../../session/session-hooks';
import { Banner } from '../../ui/banner';
import { Button, type ButtonProps } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { LOCATION_PROBLEM_TEXTS } from './location-problem-texts';
import type { ShiftActor } from './use-shift-actor';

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

  function dismiss(): void {
    actor.send({ type: 'dismiss' });
  }

  function openSettings(): void {
    dismiss();
    void links.openSettings();
  }

  function findContent(): DialogContent | undefined {
    if (state === 'disclosing' || state === 'requestingPermission') {
      const isLoading = state === 'requestingPermission';
      const action = { label: 'Continue', isLoading, onPress: () => actor.send({ type: 'allow' }) };
      return { title: 'Share your location', body: <LocationDisclosure />, action };
    }
    if (state === 'lockedByTrip' || state === 'lockedByUpload') {
      const body = <Text color="textMuted">{LOCK_MESSAGES[state]}</Text>;
      return { title: 'Finish your trip first', body, action: { label: 'OK', onPress: dismiss } };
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
      onClose={dismiss}
      footer={<Button size="large" style={styles.button} {...content.action} />}
    >
      {content.body}
    </Sheet>
  );
}

const LOCK_MESSAGES = {
  lockedByTrip:
    "You can't end your shift during a trip. Deliver it, or use Problem on the trip if you can't complete it.",
  lockedByUpload: 'Dispatch still has you on a trip. You can end your shift once its last steps have uploaded.',
};

function LocationDisclosure(): ReactElement {
  const { organisation } = useAccount();
  return (
    <>
      <RowContent
        leading={<IconTile icon={MapPin} tone="info" size={40} />}
        title="Trips near you"
        subtitle={`${organisation.name} sees your position to offer you nearby trips and record each route. Customers see how far away you are.`}
        maxLineCount={0}
      />
      <RowContent
        leading={<IconTile icon={Smartphone} tone="info" size={40} />}
        title="Also in the background"
        subtitle="This app collects your location even when it is closed or not in use, so you can navigate with another app."
        maxLineCount={0}
      />
      <RowContent
        leading={<IconTile icon={Power} tone="info" size={40} />}
        title="Only on shift"
        subtitle="Sharing stops when your shift ends."
        maxLineCount={0}
      />
    </>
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
