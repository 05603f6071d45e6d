import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { InventoryError } from '../domain/inventoryError';
import { parseJson } from '../domain/jsonText';
import type { ApiPrefix, ServerAddress } from '../domain/serverConnection';
import type { FetchFunction } from '../services/http';
import { createResponseError } from './responseErrors';
import { createTransportError } from './transportErrors';

export interface HttpOptions {
  fetchFunction: FetchFunction;
  timeoutMs: number;
}

export type QueryParameters = Record<string, string | number | boolean>;

export interface HttpResponse {
  /** Parsed JSON, or `undefined` for status 204. */
  body: unknown;
  /** The `x-total-count` header of a list. */
  totalCount: number | null;
}

/** Sends each request once and rejects with an `InventoryError`. Paths follow the API prefix. */
export interface HttpClient {
  get(path: string, query?: QueryParameters): Promise<HttpResponse>;
  send(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    body?: unknown,
  ): Promise<HttpResponse>;
}

function createAdapterEnvironment(fetchFunction: FetchFunction): AxiosRequestConfig['env'] {
  const environment = {
    // A followed redirect would carry the token headers to another origin.
    fetch: (url: string, init?: RequestInit) =>
      fetchFunction(url, { ...init, redirect: 'manual', credentials: 'omit' }),
    // Makes axios pass a URL and options: React Native's `Request` drops the redirect mode.
    Request: null,
    Response: null,
  };
  return environment as unknown as AxiosRequestConfig['env'];
}

export function createHttpClient(
  { baseUrl, headers, allowsCleartext }: ServerAddress,
  apiPrefix: ApiPrefix,
  { fetchFunction, timeoutMs }: HttpOptions,
): HttpClient {
  const axiosInstance = create({
    baseURL: baseUrl + apiPrefix,
    adapter: 'fetch',
    allowAbsoluteUrls: false,
    env: createAdapterEnvironment(fetchFunction),
    headers: Object.fromEntries(headers.map(({ name, value }) => [name, value])),
    responseType: 'text',
    validateStatus: null,
  });

  /**
   * The `timeout` option of axios fails on a phone in two ways. React Native's `AbortSignal` has no
   * `reason`, so a timeout is reported as a network error; and on Android `expo/fetch` never settles
   * `text()` after an abort, so a stalled body is never reported.
   */
  function requestWithTimeout(
    requestLine: string,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<string>> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        reject(new InventoryError('timeout', `${requestLine}: timeout of ${timeoutMs} ms`));
        controller.abort();
      }, timeoutMs);
      axiosInstance
        .request<string>({ ...config, signal: controller.signal })
        .then(resolve, (error) => reject(createTransportError(requestLine, baseUrl, error)))
        .finally(() => clearTimeout(timer));
    });
  }

  async function sendRequest(config: AxiosRequestConfig): Promise<HttpResponse> {
    const requestLine = `${config.method} ${config.url}`;
    if (!allowsCleartext && !/^https:/i.test(baseUrl)) {
      throw new InventoryError('cleartextBlocked', `${requestLine}: allowsCleartext is false`);
    }
    const response = await requestWithTimeout(requestLine, config);
    const { status, data: text } = response;
    if (status < 200 || status >= 300) throw createResponseError(requestLine, status, text);

    const body = parseJson(text);
    if (body === undefined && status !== 204) {
      throw new InventoryError('invalidResponse', `${requestLine}: body is not JSON`, { status });
    }
    const totalCount = parseInt(response.headers['x-total-count'], 10);
    return { body, totalCount: Number.isNaN(totalCount) ? null : totalCount };
  }

  return {
    get: (path, query) => sendRequest({ method: 'GET', url: path, params: query }),
    send: (method, path, body) =>
      sendRequest({
        method,
        url: path,
        ...(body !== undefined && {
          data: JSON.stringify(body),
          headers: { 'Content-Type': 'application/json' },
        }),
      }),
  };
}
