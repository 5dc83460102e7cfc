import { create as createAxios } from 'axios';
import { z } from 'zod';

import { UserError } from '../domain/userError.js';
import { rowsByTableSchema, serializeRowsByTable, timeSchema } from '../domain/userTables.js';
import { ApiError } from './apiError.js';

const REQUEST_TIMEOUT_MS = 20_000;
// A pull is not paged, so it can hold a whole account.
const PULL_TIMEOUT_MS = 120_000;

const NO_SERVER_MESSAGE =
  'This copy of Second Pour is not connected to a server. Everything is kept on this device.';

// Responses are validated because a Wi-Fi sign-in page can answer any request with status 200.

/** @type {z.ZodType<unknown, import('./schema').VerifyResponse>} */
const verifySchema = z.object({ token: z.string(), userId: z.string(), serverTime: timeSchema });

/** @type {z.ZodType<import('./schema').RefreshResponse>} */
const refreshSchema = z.object({ token: z.string() });

/** @type {z.ZodType<unknown, import('./schema').PushResponse>} */
const pushSchema = z.object({
  serverTime: timeSchema,
  rejectedRows: z.array(
    z.object({ table: z.string(), id: z.string().nullable(), message: z.string() }),
  ),
});

/** @type {z.ZodType<unknown, import('./schema').PullResponse>} */
const pullSchema = rowsByTableSchema.extend({
  nextSince: z.string(),
  serverTime: timeSchema,
  resetRequired: z.boolean(),
});

/** @type {z.ZodType<Pick<import('./schema').CatalogMeta, 'release'>>} */
const catalogMetaSchema = z.object({ release: z.int() });

/**
 * The server's HTTP API. Requests take `{ token, signal }` options, return times as epoch
 * milliseconds and reject with an ApiError. `apiUrl` is undefined in a build with no server.
 */
export function createApiClient(apiUrl) {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest(method, url, { token, responseSchema, ...config } = {}) {
    if (!apiUrl) throw new UserError(NO_SERVER_MESSAGE);
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const validateStatus = (status) => status === (responseSchema ? 200 : 204);
      const response = await http.request({ method, url, headers, validateStatus, ...config });
      return responseSchema?.parse(response.data);
    } catch (error) {
      throw new ApiError(error);
    }
  }

  return {
    requestCode: (email) => sendRequest('post', '/auth/request-code', { data: { email } }),
    verifyCode: (email, code, options) =>
      sendRequest('post', '/auth/verify', {
        ...options,
        data: { email, code },
        responseSchema: verifySchema,
      }),
    refreshToken: (options) =>
      sendRequest('post', '/auth/refresh', { ...options, responseSchema: refreshSchema }),
    revokeToken: (options) => sendRequest('post', '/auth/sign-out', options),
    deleteAccount: (options) => sendRequest('delete', '/account', options),

    pushRows: (rowsByTable, options) =>
      sendRequest('post', '/sync/push', {
        ...options,
        data: serializeRowsByTable(rowsByTable),
        responseSchema: pushSchema,
      }),
    pullRows: (since, options) =>
      sendRequest('get', '/sync/pull', {
        ...options,
        params: { since },
        timeout: PULL_TIMEOUT_MS,
        responseSchema: pullSchema,
      }),
    getLiveUrl: () => http.getUri({ url: '/sync/live' }).replace(/^http/, 'ws'),

    fetchCatalogMeta: () =>
      sendRequest('get', '/catalog/meta', { responseSchema: catalogMetaSchema }),
    getReleaseUrl: (releaseNumber) => http.getUri({ url: `/catalog/release/${releaseNumber}` }),
  };
}
