import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_setup_code: 400,
  invalid_password: 400,
  invalid_file: 400,
  empty_signature: 400,

  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  account_deactivated: 401,

  forbidden: 403,
  invalid_link: 403,

  not_found: 404,

  id_conflict: 409,
  email_in_use: 409,
  invitation_redeemed: 409,
  last_admin: 409,
  currency_locked: 409,
  plate_in_use: 409,
  vehicle_not_active: 409,
  document_approved: 409,
  trip_in_progress: 409,
  invalid_transition: 409,
  trip_cancelled: 409,
  trip_reassigned: 409,
  trip_not_editable: 409,
  trip_not_deletable: 409,
  trip_not_delivered: 409,
  offer_expired: 409,
  photo_required: 409,
  signature_required: 409,
  too_many_proofs: 409,
  driver_not_eligible: 409,
  no_driver_available: 409,

  payload_too_large: 413,
  unsupported_media_type: 415,

  account_locked: 429,
  rate_limited: 429,

  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

function isErrorCode(value: string): value is ErrorCode {
  return value in HTTP_STATUS_BY_ERROR_CODE;
}

export const errorSchema = z
  .object({
    errorCode: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE).filter(isErrorCode)),
    message: z.string(),
    /** For `invalid_request`: one message for the user per field, keyed by dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;
