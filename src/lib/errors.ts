import type { Error as ErrorBody, ErrorCode } from '@/types/api';

import { t } from './i18n';

/** The server's codes, and two for a request that got no response. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

interface ApiErrorDetails extends Omit<ErrorBody, 'code'> {
  code: ApiErrorCode;
  status?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: ApiErrorDetails['status'];
  readonly fields: ErrorBody['fields'];
  readonly limitName: ErrorBody['limitName'];
  readonly reason: ErrorBody['reason'];

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
    this.status = details.status;
    this.fields = details.fields;
    this.limitName = details.limitName;
    this.reason = details.reason;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the same request may succeed if it is sent again. */
export function isRetryableError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'internal_error');
}

/** Returns the cause of `error` in the words that users see. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');
  // A newer server may send a code that this build has no text for.
  const message = t([`errors.codes.${error.code}`, 'errors.unknown']);
  return error.reason ? `${message} ${error.reason}` : message;
}
