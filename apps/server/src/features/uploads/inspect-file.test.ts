import { createPhoto } from '@fleet/dev/testing/image-factories';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { inspectFile } from './inspect-file.ts';

it('refuses the images beyond its queue as unavailable, not as invalid', async () => {
  const photo = await createPhoto();

  const results = await Promise.allSettled(range(100).map(() => inspectFile(photo)));

  expect(results.at(-1)).toMatchObject({ reason: { errorCode: 'service_unavailable', retryAfterSeconds: 5 } });
});
