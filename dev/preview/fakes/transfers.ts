import type { Platform } from '@fleet/mobile/platform/platform';
import type { FileStore } from './file-store';
import type { FakeNetwork } from './network';
import { showSystemBanner } from './system-banner';

interface FakeTransfers extends Pick<Platform, 'uploader' | 'sharing'> {
  listSharedTexts: () => string[];
}

/** A shared file becomes a browser download, and shared text is shown in a banner. */
export function createTransfers(network: FakeNetwork, fileStore: FileStore): FakeTransfers {
  const sharedTexts: string[] = [];

  return {
    listSharedTexts: () => sharedTexts,
    uploader: {
      async upload({ url, headers, fields, file, signal }) {
        const body = new FormData();
        for (const [name, value] of Object.entries(fields)) body.append(name, value);
        body.append('file', fileStore.read(file.path));
        return network.fetch(new Request(url, { method: 'POST', headers, body, signal }));
      },
    },
    sharing: {
      async shareText(text) {
        sharedTexts.push(text);
        showSystemBanner({ title: 'Shared', body: text, onPress: () => void navigator.clipboard.writeText(text) });
      },
      async shareDownload({ url, headers, fileName }) {
        const response = await network.fetch(new Request(url, { headers }));
        if (!response.ok) throw new Error(`download failed: status=${response.status}`);
        const href = URL.createObjectURL(await response.blob());
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
      },
    },
  };
}
