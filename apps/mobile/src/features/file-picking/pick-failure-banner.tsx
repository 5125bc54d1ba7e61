import type { ReactElement } from 'react';
import type { PickFailureReason } from '../../platform/files';
import { usePlatform } from '../../platform/platform-context';
import { Banner } from '../../ui/banner';

export type PickFailure = PickFailureReason | 'too_large';

const GALLERY_MESSAGE = 'You can choose a photo from the gallery instead.';

const FAILURE_TEXTS: Record<PickFailure, { title: string; message: string }> = {
  permission_denied: { title: 'Camera access is off', message: GALLERY_MESSAGE },
  camera_unavailable: { title: "The camera isn't available", message: GALLERY_MESSAGE },
  too_large: { title: 'That file is larger than 10 MB', message: 'Choose a smaller file, or take a photo.' },
  unknown: { title: "That file couldn't be added", message: 'Try again, or choose another one.' },
};

export function PickFailureBanner({ failure }: { failure: PickFailure }): ReactElement {
  const { links } = usePlatform();
  const settingsAction = { label: 'Open settings', onPress: () => void links.openSettings() };
  return (
    <Banner
      tone="warning"
      {...FAILURE_TEXTS[failure]}
      action={failure === 'permission_denied' ? settingsAction : undefined}
    />
  );
}
