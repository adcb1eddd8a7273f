import createPlugin from 'fastify-plugin';
import {assertAccess} from '../core/access.js';
import {createContext} from '../core/context.js';
import {authenticateToken} from '../modules/accounts/sessions.js';

/** Returns the request's actor, or null on a public route; throws unless the route's `config.access` admits them. */
function authorizeActor(context) {
  const {access = {}} = this.routeOptions.config;
  if (access.isPublic || this.is404) {
    return null;
  }
  const token = /^Bearer (.+)$/i.exec(this.headers.authorization)?.[1];
  const actor = token && authenticateToken(context, token);
  assertAccess(actor, access);
  return actor;
}

/** Sets `request.actor` before the body is read. A route without `config.access` admits nobody. */
export default createPlugin(
  async function registerAuthentication(server) {
    server.decorateRequest('actor', null);
    server.decorateRequest('authorizeActor', authorizeActor);
    server.addHook('onRequest', async request => {
      request.actor = request.authorizeActor(
        createContext(server.dependencies),
      );
    });
  },
  {name: 'authentication', dependencies: ['securityHeaders']},
);
