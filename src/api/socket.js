import {io} from 'socket.io-client';
import {apiClient} from './client';

/** Opens the socket on which the server sends `refetch` events with a list of topics. */
export const openSocket = token =>
  io(apiClient.defaults.baseURL, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
  });
