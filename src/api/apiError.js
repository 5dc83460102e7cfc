import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { UserError } from '../domain/userError.js';

/** The server words these for the user. Its other messages are for developers. */
const USER_FACING_CODES = new Set(['invalid_email', 'code_incorrect', 'code_expired']);

function describeResponse(response) {
  if (!response) return 'The server could not be reached. Check your connection and try again.';

  /** @type {Partial<import('./schema').ErrorBody>} */
  const { code, message } = response.data ?? {};
  if (USER_FACING_CODES.has(code)) return message;
  if (code === 'account_full') return `${message}. Your newer changes stay on this device.`;
  if (response.status === 401) {
    return 'You have been signed out. Your records are still on this device. Sign in again to sync them.';
  }
  if (response.status === 429) {
    const waitMs = Number(response.headers['retry-after']) * 1000;
    const when =
      waitMs > 0 ? `in ${formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' })}` : 'later';
    return `Too many attempts. Try again ${when}.`;
  }
  return 'The server is not available right now. Try again in a few minutes.';
}

/** A failed request. `status` and `code` are null when no usable response arrived. */
export class ApiError extends UserError {
  name = 'ApiError';

  constructor(cause) {
    super(describeResponse(cause.response), { cause });
    this.status = cause.response?.status ?? null;
    this.code = cause.response?.data?.code ?? null;
  }
}
