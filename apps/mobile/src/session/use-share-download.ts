import type { DownloadRequest } from '../platform/files';
import { usePlatform } from '../platform/platform-context';
import { useSession } from './session-hooks';

type ApiDownload = Pick<DownloadRequest, 'fileName' | 'mimeType'> & { path: string };

/** Returns a function that downloads `path` from the API as the signed-in user and opens the share sheet. */
export function useShareDownload(): (download: ApiDownload) => Promise<void> {
  const { apiUrl, sharing } = usePlatform();
  const session = useSession();
  return async ({ path, ...file }) => {
    const headers = { authorization: `Bearer ${(await session.getAccessToken()) ?? ''}` };
    await sharing.shareDownload({ ...file, url: apiUrl + path, headers });
  };
}
