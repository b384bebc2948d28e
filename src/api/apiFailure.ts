import {AxiosError, isAxiosError} from 'axios';
import type {ErrorCode, ErrorResponse} from './generated';

const DEFAULT_RETRY_AFTER_S = 30;

export type ApiFailure =
  | {kind: 'rateLimited'; retryAfterS: number}
  | {kind: Exclude<ErrorCode, 'rateLimited'> | 'unreachable' | 'timeout' | 'unknown'};

export function classifyApiError(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return {kind: 'unknown'};
  }
  const {response} = error;
  if (!response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return {kind: isTimeout ? 'timeout' : 'unreachable'};
  }
  // A proxy may answer 413 or 429 itself, with no `code`.
  if (response.status === 413) {
    return {kind: 'photoTooLarge'};
  }
  const code = response.data?.code ?? (response.status === 429 ? 'rateLimited' : 'unknown');
  if (code === 'rateLimited') {
    return {
      kind: code,
      retryAfterS: Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_S,
    };
  }
  return {kind: code};
}
