import type { ApprovalStatus, DocumentFilter, DocumentOwnerType, FleetDocument } from '@fleet/contract/documents';
import { addDays, type LocalDate } from '@fleet/domain/calendar';
import { EXPIRING_DAY_COUNT, type DocumentState } from '@fleet/domain/document-expiry';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/database.ts';

export interface DocumentRow extends Omit<FleetDocument, 'state'> {
  orgId: string;
  createdBy: string;
}

export interface DocumentSortKey {
  expiresOn: LocalDate;
  id: string;
}

const hasActiveOwner = sql<boolean>`coalesce(users.active, vehicles.status <> 'retired')`;
const APPROVAL_CONDITIONS: Record<ApprovalStatus, Expression<boolean>> = {
  pending: sql`documents.approved_at is null`,
  current: sql`documents.is_current`,
  replaced: sql`documents.approved_at is not null and not documents.is_current`,
};
const isPendingOrCurrent = sql<boolean>`(${APPROVAL_CONDITIONS.pending} or ${APPROVAL_CONDITIONS.current})`;

function selectDocuments(database: Database) {
  return database
    .selectFrom('documents')
    .leftJoin('users', 'users.id', 'documents.driverId')
    .leftJoin('vehicles', 'vehicles.id', 'documents.vehicleId')
    .select([
      'documents.id',
      'documents.orgId',
      'documents.type',
      'documents.number',
      'documents.issuedOn',
      'documents.expiresOn',
      'documents.fileKeys',
      'documents.createdBy',
      'documents.createdAt',
      sql<DocumentOwnerType>`case when documents.driver_id is null then 'vehicle' else 'driver' end`.as('ownerType'),
      sql<string>`coalesce(documents.driver_id, documents.vehicle_id)`.as('ownerId'),
      sql<string>`coalesce(users.name, vehicles.plate)`.as('ownerName'),
      sql<ApprovalStatus>`case
        when ${APPROVAL_CONDITIONS.pending} then 'pending'
        when ${APPROVAL_CONDITIONS.current} then 'current'
        else 'replaced'
      end`.as('approvalStatus'),
    ])
    .orderBy('documents.expiresOn')
    .orderBy('documents.id');
}

/** The SQL counterpart of `getDocumentState`. */
function getStateConditions(today: LocalDate): Record<DocumentState, Expression<boolean>> {
  const lastExpiringDate = addDays(today, EXPIRING_DAY_COUNT);
  return {
    expired: sql`documents.expires_on < ${today}`,
    expiring: sql`documents.expires_on between ${today} and ${lastExpiringDate}`,
    valid: sql`documents.expires_on > ${lastExpiringDate}`,
  };
}

/** Matches each owner once instead of once per document. The subquery makes PostgreSQL normalise `search` once. */
function buildSearchCondition(orgId: string, search: string): Expression<boolean> {
  const matches = (column: string): Expression<boolean> =>
    sql`strpos(lower(unaccent(${sql.ref(column)})), (select lower(unaccent(${search})))) > 0`;
  return sql`(
    ${matches('documents.number')}
    or documents.driver_id in (select id from users where org_id = ${orgId} and ${matches('name')})
    or documents.vehicle_id in (select id from vehicles where org_id = ${orgId} and ${matches('plate')})
  )`;
}

export function findDocumentRow(database: Database, orgId: string, id: string): Promise<DocumentRow | undefined> {
  return selectDocuments(database)
    .where('documents.orgId', '=', orgId)
    .where('documents.id', '=', id)
    .executeTakeFirst();
}

/** Earliest expiry date first. */
export function listDocumentRows(
  database: Database,
  orgId: string,
  { ownerType, ownerId, type, state, approvalStatus, search }: DocumentFilter,
  { today, after, limit }: { today: LocalDate; after: DocumentSortKey | undefined; limit: number },
): Promise<DocumentRow[]> {
  let query = selectDocuments(database)
    .where('documents.orgId', '=', orgId)
    .where(approvalStatus ? APPROVAL_CONDITIONS[approvalStatus] : isPendingOrCurrent);
  if (ownerType) query = query.where(`documents.${ownerType}Id`, 'is not', null);
  if (ownerId) query = query.where(sql<boolean>`${ownerId} in (documents.driver_id, documents.vehicle_id)`);
  if (type) query = query.where('documents.type', '=', type);
  if (state) query = query.where(getStateConditions(today)[state]);
  if (search) query = query.where(buildSearchCondition(orgId, search));
  if (after) {
    query = query.where(sql<boolean>`(documents.expires_on, documents.id) > (${after.expiresOn}, ${after.id})`);
  }
  return query.limit(limit).execute();
}

/** Pending documents, and current ones that are not valid, of active owners. `totalCount` ignores `limit`. */
export function listDueDocumentRows(
  database: Database,
  orgId: string,
  today: LocalDate,
  limit: number,
): Promise<(DocumentRow & { totalCount: number })[]> {
  const { pending, current } = APPROVAL_CONDITIONS;
  return selectDocuments(database)
    .select(sql<number>`count(*) over ()`.as('totalCount'))
    .where('documents.orgId', '=', orgId)
    .where(sql<boolean>`(${pending} or (${current} and not ${getStateConditions(today).valid}))`)
    .where(hasActiveOwner)
    .limit(limit)
    .execute();
}

/** The current documents of every organisation's active owners whose next alert is due by `date`. */
export function listAlertDueDocumentRows(
  database: Database,
  date: LocalDate,
): Promise<(DocumentRow & { nextAlertOn: LocalDate; timeZone: string })[]> {
  return selectDocuments(database)
    .innerJoin('organisations', 'organisations.id', 'documents.orgId')
    .select(['documents.nextAlertOn', 'organisations.timeZone'])
    .where(APPROVAL_CONDITIONS.current)
    .where('documents.nextAlertOn', '<=', date)
    .where(hasActiveOwner)
    .$narrowType<{ nextAlertOn: LocalDate }>()
    .execute();
}
