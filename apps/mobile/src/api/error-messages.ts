import { ApiError, type ApiErrorCode } from './api-error';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGE_BY_ERROR_CODE: Partial<Record<ApiErrorCode, string>> = {
  network_error: "Can't reach the server. Check your connection and try again.",

  invalid_request: 'Some details are not valid. Check them and try again.',
  invalid_code: 'That code is wrong or has expired.',
  invalid_setup_code: 'That setup code is wrong or has been used.',
  invalid_password: 'That password is wrong.',
  invalid_file: "That file can't be read. Choose another one.",
  empty_signature: 'The signature is empty. Ask the recipient to sign again.',

  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'Wrong e-mail or password.',
  invalid_refresh_token: 'Your session has ended. Sign in again.',
  account_deactivated: 'This account has been deactivated. Ask your admin to reactivate it.',
  forbidden: "You don't have permission to do that.",
  invalid_link: 'That link has expired. Open it again from the app.',
  not_found: 'This no longer exists.',

  id_conflict: 'This was already saved with different details.',
  email_in_use: 'That e-mail address already has an account.',
  invitation_redeemed: 'This invitation has already been accepted.',
  last_admin: 'The organisation needs at least one active admin.',
  currency_locked: "The currency can't change once a trip exists.",
  plate_in_use: 'Another vehicle already has that plate.',
  vehicle_not_active: 'Only active vehicles can be assigned.',
  document_approved: 'Only a manager can change an approved document.',
  trip_in_progress: 'A trip is in progress. It has to end first.',
  invalid_transition: 'The trip has moved on, so this step no longer applies.',
  trip_cancelled: 'This trip was cancelled.',
  trip_reassigned: 'This trip was given to another driver.',
  trip_not_editable: 'This trip can no longer be edited.',
  trip_not_deletable: 'Only an unassigned trip without proof can be deleted.',
  trip_not_delivered: "This trip hasn't been delivered yet.",
  offer_expired: 'The time to accept this trip ran out.',
  photo_required: 'Photo required',
  signature_required: 'Signature required',
  too_many_proofs: "This trip can't take any more proof files.",
  driver_not_eligible: 'That driver is no longer available. Choose another one.',
  no_driver_available: 'No driver is available right now.',

  payload_too_large: 'That file is too large.',
  unsupported_media_type: "That type of file isn't supported.",
  account_locked: 'Too many wrong passwords. Sign-in is locked for 15 minutes.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  internal_error: 'Something went wrong on the server. Try again.',
  service_unavailable: 'The server is busy. Try again in a moment.',
};

export function getErrorCodeMessage(errorCode: ApiErrorCode): string {
  return MESSAGE_BY_ERROR_CODE[errorCode] ?? FALLBACK_MESSAGE;
}

/** The text to show to the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  return Object.values(error.fields)[0] ?? getErrorCodeMessage(error.errorCode);
}
