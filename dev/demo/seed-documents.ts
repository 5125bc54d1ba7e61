import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import type { DocumentOwner } from '@fleet/contract/documents';
import { addDays, getLocalDate } from '@fleet/domain/calendar';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import { createDocument } from '@fleet/server/features/documents/document-service';
import { uploadDocumentFile } from '@fleet/server/features/uploads/document-upload-service';
import { DEMO_ORGANISATION } from './demo-fleet.ts';
import { drawDocument } from './demo-images.ts';
import type { SeededFleet } from './seed-fleet.ts';

const DOCUMENT_TEMPLATES = {
  driver_license: { title: 'Licencia de conducir', prefix: 'LC', validDayCount: 1826 },
  insurance: { title: 'Póliza de seguro', prefix: 'POL', validDayCount: 365 },
  registration: { title: 'Libreta de propiedad', prefix: 'LP', validDayCount: 1826 },
};

interface DemoDocument extends DocumentOwner {
  ownerName: string;
  type: keyof typeof DOCUMENT_TEMPLATES;
  daysLeft: number;
}

/** Saves documents in every state: valid, expiring, expired, replaced and awaiting approval. */
export async function seedDocuments(dependencies: Dependencies, random: Faker, fleet: SeededFleet): Promise<void> {
  const today = getLocalDate(dependencies.clock.now(), DEMO_ORGANISATION.timeZone);

  async function saveDocument(actor: Actor, { ownerName, type, daysLeft, ...owner }: DemoDocument): Promise<void> {
    const { title, prefix, validDayCount } = DOCUMENT_TEMPLATES[type];
    const number = `${prefix}-${random.string.numeric(7)}`;
    const picture = await drawDocument(title, ownerName, number);
    const { fileKey } = await uploadDocumentFile(dependencies, actor, { id: randomUUID(), ...owner }, picture);
    const dates = { issuedOn: addDays(today, daysLeft - validDayCount), expiresOn: addDays(today, daysLeft) };
    await createDocument(dependencies, actor, { ...owner, ...dates, type, number, fileKeys: [fileKey] });
  }

  for (const { actor, name, licenseDaysLeft, plate } of fleet.drivers) {
    const license = { ownerType: 'driver', ownerId: actor.userId, ownerName: name, type: 'driver_license' } as const;
    await saveDocument(fleet.admin, { ...license, daysLeft: licenseDaysLeft });
    if (!plate) await saveDocument(actor, { ...license, daysLeft: 1820 });
  }

  for (const { id, plate, insuranceDaysLeft } of fleet.vehicles) {
    const owner = { ownerType: 'vehicle', ownerId: id, ownerName: plate } as const;
    const isRenewed = insuranceDaysLeft > 300;
    if (isRenewed) await saveDocument(fleet.admin, { ...owner, type: 'insurance', daysLeft: 40 });
    await saveDocument(fleet.admin, { ...owner, type: 'insurance', daysLeft: insuranceDaysLeft });
    await saveDocument(fleet.admin, { ...owner, type: 'registration', daysLeft: insuranceDaysLeft + 730 });
  }
}
