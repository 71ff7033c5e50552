import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { Failure } from '../errors';
import type { ErrorResponse } from './generatedApi';

const REQUEST_TIMEOUT_MS = 15_000;

export type Connection = Readonly<{ apiUrl: string; token: string | null; isOnline: boolean }>;

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function toFailure(error: unknown): Failure {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return { errorCode: 'unknown' };
  }
  if (!error.response) {
    return { errorCode: error.code === 'ECONNABORTED' ? 'timeout' : 'server_unreachable' };
  }
  const { status, data, headers } = error.response;
  // A response without the API's error body came from a proxy in front of the server.
  const proxyErrorCode = status === 413 ? 'body_too_large' : 'server_unreachable';
  return {
    errorCode: data?.error?.code ?? proxyErrorCode,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}

export async function sendRequest<Data>(
  { apiUrl, token, isOnline }: Connection,
  config: AxiosRequestConfig,
): Promise<{ data: Data } | { error: Failure }> {
  if (!isOnline) {
    return { error: { errorCode: 'offline' } };
  }
  try {
    const response = await axios.request<Data>({
      baseURL: apiUrl,
      headers: createAuthorizationHeaders(token),
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
    });
    // A captive portal or a maintenance page answers 200 with HTML, which acknowledges nothing.
    const isApiResponse = response.status === 204 || typeof response.data === 'object';
    return isApiResponse ? { data: response.data } : { error: { errorCode: 'server_unreachable' } };
  } catch (error) {
    return { error: toFailure(error) };
  }
}
