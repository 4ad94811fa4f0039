import { errorResponseSchema } from '@spanwise/core';
import axios, { type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, isApiError, type ApiErrorKind } from './ApiError';
import type { Clock } from './system';

const REQUEST_TIMEOUT_MS = 15_000;

interface RequestConfig extends AxiosRequestConfig {
  /** Reports the upload. Each report restarts the timeout, so a large body can take longer. */
  onProgress?: (fraction: number) => void;
}

const KIND_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  400: 'invalid',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'invalid',
  422: 'invalid',
  429: 'rate_limited',
  503: 'unavailable',
};

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
  const body = errorResponseSchema.safeParse(data);
  if (body.success) {
    return new ApiError(KIND_BY_STATUS[status] ?? 'server', body.data);
  }
  // A proxy or captive portal responded. Its status must not end the session or refuse an edit,
  // except for a body size limit, which a retry cannot pass.
  return new ApiError(status === 413 ? 'invalid' : 'unavailable');
}

function isSuccessResponse({ status, data }: AxiosResponse<unknown>): boolean {
  return status === 204 || (status < 300 && typeof data === 'object');
}

/** Applies the timeout and retry rules to each request, and rejects only with `ApiError`. */
export function createHttpClient(baseUrl: string, clock: Clock) {
  const instance = axios.create({ baseURL: baseUrl, validateStatus: null });

  async function getResponse<T>({
    onProgress,
    ...config
  }: RequestConfig): Promise<AxiosResponse<T>> {
    // Android reports axios's own timeout as a network error, so it cannot be used here.
    const controller = new AbortController();
    const startTimeout = () => clock.startTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
    let cancelTimeout = startTimeout();

    function handleUploadProgress({ progress = 0 }: AxiosProgressEvent): void {
      cancelTimeout();
      cancelTimeout = startTimeout();
      onProgress?.(progress);
    }

    try {
      return await instance.request<T>({
        ...config,
        signal: controller.signal,
        onUploadProgress: onProgress && handleUploadProgress,
      });
    } catch {
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      cancelTimeout();
    }
  }

  async function sendAttempt<T>(config: RequestConfig): Promise<T> {
    const response = await getResponse<T>(config);
    if (!isSuccessResponse(response)) {
      throw createResponseError(response);
    }
    return response.data;
  }

  return {
    async sendRequest<T>(config: RequestConfig): Promise<T> {
      try {
        return await sendAttempt<T>(config);
      } catch (error) {
        if (isApiError(error, 'timeout', 'unreachable')) {
          return sendAttempt<T>(config);
        }
        throw error;
      }
    },
  };
}
