import createPlugin from 'fastify-plugin';
import {assertAccess} from '../core/access.js';
import {createContext} from '../core/context.js';
import {authenticateToken} from '../modules/accounts/sessions.js';

/** Sets `request.actor` and enforces the route's `config.access`. A route without one admits nobody. */
export default createPlugin(
  async function registerAuthentication(server) {
    server.decorateRequest('actor', null);
    server.addHook('onRequest', async request => {
      const {access = {}} = request.routeOptions.config;
      if (access.isPublic || request.is404) {
        return;
      }
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];
      request.actor =
        token && authenticateToken(createContext(server.dependencies), token);
      assertAccess(request.actor, access);
    });
  },
  {name: 'authentication', dependencies: ['securityHeaders']},
);
