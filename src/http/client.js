import axios from 'axios';
import * as v from 'valibot';
import {ApiError, ApiErrorCode} from './apiError';
import {errorSchema} from './responseSchemas';

const DEFAULT_TIMEOUT_MS = 20000;

const client = axios.create({
  timeout: DEFAULT_TIMEOUT_MS,
  validateStatus: null,
});

export function getAuthorizationHeaders(token) {
  return token ? {Authorization: `Bearer ${token}`} : {};
}

/**
 * Sends `request` (an axios config) and returns the body as `responseSchema` parses it. The
 * address and the token arrive in one object, so a token goes only to the server that issued it.
 * @throws {ApiError}
 */
export async function sendRequest({serverUrl, token}, request, responseSchema) {
  const description = `${request.method} ${request.url}`;
  const {status, data} = await client
    .request({
      ...request,
      baseURL: serverUrl,
      headers: getAuthorizationHeaders(token),
    })
    .catch(error => {
      throw new ApiError(
        ApiErrorCode.NETWORK,
        `${description} got no response: ${error.message}`,
      );
    });

  const isSuccess = status >= 200 && status < 300;
  const body = v.safeParse(isSuccess ? responseSchema : errorSchema, data);
  if (!body.success) {
    throw new ApiError(
      ApiErrorCode.UNEXPECTED_RESPONSE,
      `${description} returned status ${status} with an unexpected body`,
    );
  }
  if (!isSuccess) {
    throw new ApiError(body.output.code, body.output.message);
  }
  return body.output;
}
