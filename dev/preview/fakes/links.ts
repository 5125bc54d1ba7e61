import type { Links } from '@fleet/mobile/platform/device';
import { showSystemBanner } from './system-banner';

interface FakeLinks extends Links {
  listOpenedUrls: () => string[];
}

/** The preview has no other apps, so a banner names the one that a phone would open. */
export function createLinks(): FakeLinks {
  const openedUrls: string[] = [];

  async function recordUrl(url: string, title: string): Promise<boolean> {
    openedUrls.push(url);
    showSystemBanner({ title, body: url });
    return true;
  }

  return {
    listOpenedUrls: () => openedUrls,
    openUrl: (url) => recordUrl(url, 'A phone opens this link'),
    openDirections: ({ lat, lng }) => recordUrl(`geo:${lat},${lng}`, 'A phone opens its maps app'),
    async openSettings() {
      await recordUrl('app-settings:', 'A phone opens its settings');
    },
  };
}
