import axios from 'axios';
import {synchronizeClock} from '~utils/clock';
import {RequestError} from '~utils/RequestError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves to the response body, and rejects with a RequestError. */
export const apiClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

let session = null;

/** Sets `{token, onExpire}` for later requests, or null. `onExpire` runs when the server rejects `token`. */
export function setApiSession(nextSession) {
  session = nextSession;
  apiClient.defaults.headers.common.Authorization = session
    ? `Bearer ${session.token}`
    : undefined;
}

/** Converts a failed response to a RequestError, and ends the session if `authorization` is the current one and got 401. */
export function handleFailure({status, body, authorization}) {
  if (
    status === 401 &&
    session &&
    authorization === `Bearer ${session.token}`
  ) {
    session.onExpire();
  }
  return new RequestError(status, body);
}

apiClient.interceptors.response.use(
  response => {
    const serverTime = Number(response.headers['server-time']);
    // A captive portal answers 200 with its own page, which must not replace cached data.
    if (!serverTime) {
      throw new RequestError();
    }
    synchronizeClock(serverTime);
    return response.data;
  },
  ({response, config}) => {
    throw handleFailure({
      status: response?.status,
      body: response?.data,
      authorization: config?.headers.Authorization,
    });
  },
);
