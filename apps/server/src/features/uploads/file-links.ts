import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@fleet/domain/time';
import type { Dependencies } from '../../dependencies.ts';
import { findThumbnailKey } from './file-keys.ts';

type LinkDependencies = Pick<Dependencies, 'config' | 'clock'>;

export interface LinkQuery {
  /** Epoch milliseconds. */
  expires?: string | undefined;
  signature?: string | undefined;
}

export const LINK_LIFETIME_MS = 15 * MINUTE_MS;

/** The prefix keeps these signatures apart from everything else that the secret signs. */
function createSignature({ config }: LinkDependencies, fileKey: string, expires: string): string {
  const message = JSON.stringify(['file-link', fileKey, expires]);
  return createHmac('sha256', config.TOKEN_SECRET).update(message).digest('base64url');
}

function createFileUrl(dependencies: LinkDependencies, fileKey: string): string {
  const expires = String(dependencies.clock.now().getTime() + LINK_LIFETIME_MS);
  const signature = createSignature(dependencies, fileKey, expires);
  return `${dependencies.config.PUBLIC_URL}/files/${fileKey}?expires=${expires}&signature=${signature}`;
}

/** Anyone who holds a link can read the file, so create one only for a user who may. */
export function createFileLinks(
  dependencies: LinkDependencies,
  fileKey: string,
): { url: string; thumbnailUrl: string | null } {
  const thumbnailKey = findThumbnailKey(fileKey);
  return {
    url: createFileUrl(dependencies, fileKey),
    thumbnailUrl: thumbnailKey ? createFileUrl(dependencies, thumbnailKey) : null,
  };
}

export function isLinkValid(dependencies: LinkDependencies, fileKey: string, query: LinkQuery): boolean {
  const { expires = '', signature = '' } = query;
  const actual = Buffer.from(signature);
  const expected = Buffer.from(createSignature(dependencies, fileKey, expires));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && dependencies.clock.now().getTime() < Number(expires);
}
