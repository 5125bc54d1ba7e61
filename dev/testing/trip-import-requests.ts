import { importPreviewSchema, type ImportPreview } from '@fleet/contract/trip-imports';
import type { Actor } from '@fleet/server/actor';
import type { TestResponse, TestServer } from './test-server.ts';

interface PreviewOptions {
  mapping?: unknown;
  defaults?: unknown;
}

export function sendPreviewRequest(
  { sendRequest }: TestServer,
  actor: Actor,
  content: string | Uint8Array<ArrayBuffer>,
  options: PreviewOptions = {},
): Promise<TestResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries(options)) form.set(name, JSON.stringify(value));
  form.set('file', new File([content], 'trips'));
  return sendRequest(actor, 'POST', '/trip-imports/preview', form);
}

export async function getPreview(...request: Parameters<typeof sendPreviewRequest>): Promise<ImportPreview> {
  return importPreviewSchema.parse((await sendPreviewRequest(...request)).body);
}
