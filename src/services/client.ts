import { onlineManager } from '@tanstack/react-query';
import { AxiosError, create, type AxiosResponse } from 'axios';

import { ApiError } from '@/lib/errors';
import { synchronizeClock } from '@/stores/clockStore';
import { endSession, useSessionStore } from '@/stores/sessionStore';
import type { Error as ErrorBody } from '@/types/api';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every request rejects with an `ApiError`. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Repeats the key of an array parameter: actKind=dj&actKind=band.
  paramsSerializer: { indexes: null },
});

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

export function getApiUrl(): string {
  return apiClient.getUri();
}

function getAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function toApiError({ code, message, response }: AxiosError<ErrorBody | undefined>): ApiError {
  if (code === AxiosError.ETIMEDOUT) return new ApiError({ code: 'timeout', message });
  // A response without an error code comes from a proxy or a captive portal, not from the server.
  if (!response?.data?.code) return new ApiError({ code: 'offline', message });
  return new ApiError({ ...response.data, status: response.status });
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  onlineManager.setOnline(true);
  synchronizeClock(Date.parse(response.headers.date));
  return response;
}

function handleFailure(failure: AxiosError<ErrorBody | undefined>): never {
  const error = toApiError(failure);
  if (error.code === 'offline') onlineManager.setOnline(false);

  // A late 401 for an earlier session must not end the current one.
  const authorization = failure.config?.headers.Authorization;
  if (error.status === 401 && authorization && authorization === getAuthorization()) endSession();
  throw error;
}

apiClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getAuthorization();
  return config;
});
apiClient.interceptors.response.use(handleResponse, handleFailure);
