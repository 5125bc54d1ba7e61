import { idSchema, localDateSchema, type Page } from '@fleet/contract/common';
import type { DocumentDetail, DocumentListQuery, DueDocuments, FleetDocument } from '@fleet/contract/documents';
import type { LocalDate } from '@fleet/domain/calendar';
import { getDocumentState } from '@fleet/domain/document-expiry';
import { z } from 'zod';
import type { Actor } from '../../actor.ts';
import { createNotFoundError } from '../../application-error.ts';
import type { Database } from '../../database/database.ts';
import { parseCursor, toPage } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalToday } from '../organisations/organisation-queries.ts';
import { createFileLinks } from '../uploads/file-links.ts';
import { canAccessOwner } from './document-owner-service.ts';
import { findDocumentRow, listDocumentRows, listDueDocumentRows, type DocumentRow } from './document-queries.ts';

const MAX_DUE_DOCUMENT_COUNT = 200;

const sortKeySchema = z.object({ expiresOn: localDateSchema, id: idSchema });

function toDocument(row: DocumentRow, today: LocalDate): FleetDocument {
  return { ...row, state: getDocumentState(row.expiresOn, today) };
}

export async function getAccessibleDocumentRow(database: Database, actor: Actor, id: string): Promise<DocumentRow> {
  const row = await findDocumentRow(database, actor.orgId, id);
  if (!row || !canAccessOwner(actor, row)) throw createNotFoundError('documentId', id);
  return row;
}

export async function getDocument(dependencies: Dependencies, actor: Actor, id: string): Promise<DocumentDetail> {
  const { database, clock } = dependencies;
  const row = await getAccessibleDocumentRow(database, actor, id);
  const files = row.fileKeys.map((fileKey) => ({ fileKey, ...createFileLinks(dependencies, fileKey) }));
  return { ...toDocument(row, await getLocalToday(database, actor.orgId, clock.now())), files };
}

export async function listDocuments(
  { database, clock }: Dependencies,
  actor: Actor,
  { cursor, limit, ...filter }: DocumentListQuery,
): Promise<Page<FleetDocument>> {
  const after = parseCursor(cursor, sortKeySchema);
  const today = await getLocalToday(database, actor.orgId, clock.now());
  const accessibleFilter = actor.role === 'driver' ? { ...filter, ownerId: actor.userId } : filter;
  const rows = await listDocumentRows(database, actor.orgId, accessibleFilter, { today, after, limit: limit + 1 });
  const documents = rows.map((row) => toDocument(row, today));
  return toPage(documents, limit, ({ expiresOn, id }) => ({ expiresOn, id }));
}

export async function listDueDocuments({ database, clock }: Dependencies, { orgId }: Actor): Promise<DueDocuments> {
  const today = await getLocalToday(database, orgId, clock.now());
  const rows = await listDueDocumentRows(database, orgId, today, MAX_DUE_DOCUMENT_COUNT);
  return { items: rows.map((row) => toDocument(row, today)), totalCount: rows[0]?.totalCount ?? 0 };
}
