import { randomUUID } from 'node:crypto';
import type { DocumentOwner } from '@fleet/contract/documents';
import type { Vehicle } from '@fleet/contract/vehicles';
import { addDays, getLocalDate } from '@fleet/domain/calendar';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import { createDocument } from '@fleet/server/features/documents/document-service';
import { uploadDocumentFile } from '@fleet/server/features/uploads/document-upload-service';
import { createRandom } from './demo-content.ts';
import { DEMO_ORGANISATION, type DemoDriver } from './demo-fleet.ts';
import { drawDocument, renderJpeg } from './demo-images.ts';

const DOCUMENT_TEMPLATES = {
  driver_license: { title: 'Licencia de conducir', prefix: 'LC', validDayCount: 1826 },
  insurance: { title: 'Póliza de seguro', prefix: 'POL', validDayCount: 365 },
  registration: { title: 'Libreta de propiedad', prefix: 'LP', validDayCount: 1826 },
};
const RENEWED_LICENSE_DAYS_LEFT = 1820;

type LicenseOwner = DemoDriver & { actor: Actor };

interface DemoDocument extends DocumentOwner {
  ownerName: string;
  type: keyof typeof DOCUMENT_TEMPLATES;
  daysLeft: number;
}

async function saveDocument(dependencies: Dependencies, actor: Actor, document: DemoDocument): Promise<void> {
  const { ownerName, type, daysLeft, ...owner } = document;
  const { title, prefix, validDayCount } = DOCUMENT_TEMPLATES[type];
  const number = `${prefix}-${createRandom(`${ownerName} ${type} ${daysLeft}`).string.numeric(7)}`;
  const content = await renderJpeg(drawDocument(title, ownerName, number));
  const { fileKey } = await uploadDocumentFile(dependencies, actor, { id: randomUUID(), ...owner }, content);

  const expiresOn = addDays(getLocalDate(dependencies.clock.now(), DEMO_ORGANISATION.timeZone), daysLeft);
  const issuedOn = addDays(expiresOn, -validDayCount);
  await createDocument(dependencies, actor, { ...owner, type, number, issuedOn, expiresOn, fileKeys: [fileKey] });
}

function buildLicense({ actor, name }: LicenseOwner, daysLeft: number): DemoDocument {
  return { ownerType: 'driver', ownerId: actor.userId, ownerName: name, type: 'driver_license', daysLeft };
}

/** The new license is current when `actor` is a manager, and pending when `actor` is the driver. */
export function renewLicense(dependencies: Dependencies, actor: Actor, driver: LicenseOwner): Promise<void> {
  return saveDocument(dependencies, actor, buildLicense(driver, RENEWED_LICENSE_DAYS_LEFT));
}

export async function seedDriverDocuments(
  dependencies: Dependencies,
  admin: Actor,
  driver: LicenseOwner,
): Promise<void> {
  await saveDocument(dependencies, admin, buildLicense(driver, driver.licenseDaysLeft));
  if (driver.hasPendingRenewal) await renewLicense(dependencies, driver.actor, driver);
}

export async function seedVehicleDocuments(
  dependencies: Dependencies,
  admin: Actor,
  vehicle: Vehicle,
  insuranceDaysLeft: number,
): Promise<void> {
  const owner = { ownerType: 'vehicle', ownerId: vehicle.id, ownerName: vehicle.plate } as const;
  const hasReplacedInsurance = insuranceDaysLeft > 300;
  if (hasReplacedInsurance) await saveDocument(dependencies, admin, { ...owner, type: 'insurance', daysLeft: 40 });
  await saveDocument(dependencies, admin, { ...owner, type: 'insurance', daysLeft: insuranceDaysLeft });
  await saveDocument(dependencies, admin, { ...owner, type: 'registration', daysLeft: insuranceDaysLeft + 730 });
}
