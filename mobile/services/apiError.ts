import { errorBody } from '@belfry/core/api/shapes';
import { isAxiosError } from 'axios';
import { commonStrings } from '@/constants/strings';

/** Why a call failed. Its message is ready to show. */
export class ApiError extends Error {
  constructor(
    /** Only `refused` is the server's considered answer; the others are worth another try. */
    readonly kind: 'offline' | 'timeout' | 'server' | 'refused',
    message: string,
    readonly status?: number,
    readonly code?: string,
    readonly fields: Readonly<Record<string, string>> = {},
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const t = commonStrings();
  if (!isAxiosError(error)) return new ApiError('server', t('serverError'));
  if (!error.response) {
    return error.code === 'ETIMEDOUT'
      ? new ApiError('timeout', t('timeout'))
      : new ApiError('offline', t('unreachable'));
  }
  const { status, data } = error.response;
  const refusal = errorBody.safeParse(data).data?.error;
  return refusal && status < 500
    ? new ApiError('refused', refusal.message, status, refusal.code, refusal.fields)
    : new ApiError('server', refusal?.message ?? t('serverError'), status, refusal?.code);
}
