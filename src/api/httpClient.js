import axios from 'axios';
import { AppError } from '../utils/errors';

const REQUEST_TIMEOUT_MS = 10_000;

const GATEWAY_ERROR_STATUSES = [502, 504];

/** A failed API call. `status` is null when the server was not reached, so the call's effect is unknown. */
export class ApiError extends AppError {
  constructor(code, message, status = null) {
    super(code, message);
    this.name = 'ApiError';
    this.status = status;
  }
}

function createUnreachableError() {
  return new ApiError('unreachable', 'Can’t reach Koban. Check your connection and try again.');
}

// The axios error is not kept as `cause`: it holds the request headers, and with them the session token.
function convertToApiError(response) {
  if (!response || GATEWAY_ERROR_STATUSES.includes(response.status)) {
    return createUnreachableError();
  }
  const { code = 'server_error', message = 'Koban had a problem. Try again in a moment.' } = response.data ?? {};
  return new ApiError(code, message, response.status);
}

/**
 * Returns two axios instances that resolve to the response body and reject with an `ApiError`.
 * `guest` never sends the session token, so no chain request names both a wallet address and a profile.
 */
export function createHttpClient({ apiUrl, getSessionToken, onUnauthorized, onReachabilityChange }) {
  function handleResponse(response) {
    // A proxy's maintenance page can have status 200. As data, it would replace the stored cache.
    const isApiResponse = response.status === 204 || typeof response.data === 'object';
    onReachabilityChange(isApiResponse);
    if (!isApiResponse) throw createUnreachableError();
    return response.data;
  }

  function handleFailure(error) {
    if (!axios.isAxiosError(error)) throw error;
    const apiError = convertToApiError(error.response);
    onReachabilityChange(apiError.status !== null);
    throw apiError;
  }

  function createInstance() {
    const instance = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
    instance.interceptors.response.use(handleResponse, handleFailure);
    return instance;
  }

  const authenticated = createInstance();
  authenticated.interceptors.request.use(async request => {
    const sessionToken = await getSessionToken();
    if (sessionToken) request.headers.Authorization = `Bearer ${sessionToken}`;
    return request;
  });
  authenticated.interceptors.response.use(undefined, async error => {
    if (error.status === 401) await onUnauthorized();
    throw error;
  });

  return { guest: createInstance(), authenticated };
}
