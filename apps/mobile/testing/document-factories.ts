import type { DocumentDetail } from '@fleet/contract/documents';
import { TEST_DRIVER_ID } from './driver-factories';

export const TEST_DOCUMENT_ID = '00000000-0000-4000-8000-000000000401';

/** Camila Rossi's current license, with one photo and 5 days left at the test's start. */
export function buildDocument(overrides: Partial<DocumentDetail> = {}): DocumentDetail {
  return {
    id: TEST_DOCUMENT_ID,
    ownerType: 'driver',
    ownerId: TEST_DRIVER_ID,
    ownerName: 'Camila Rossi',
    type: 'driver_license',
    number: 'LC-482193',
    issuedOn: null,
    expiresOn: '2027-01-16',
    state: 'expiring',
    approvalStatus: 'current',
    fileKeys: ['front.jpg'],
    files: [
      { fileKey: 'front.jpg', url: 'https://api.test/front.jpg', thumbnailUrl: 'https://api.test/front.thumb.jpg' },
    ],
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
