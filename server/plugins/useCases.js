import createPlugin from 'fastify-plugin';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {createContext} from '../core/context.js';
import {runOnce, runOnceAsync} from '../core/idempotency.js';
import {hashSecret} from '../core/identifiers.js';

function readIdempotentCall(request, input) {
  const key = request.headers['idempotency-key'];
  return (
    key &&
    request.actor && {
      key,
      requestHash: hashSecret(
        JSON.stringify([request.routeOptions.url, input]),
      ),
    }
  );
}

/**
 * Adds a route that calls `handler(context, input, {request, reply})`, where `input`
 * merges the validated query, body and path parameters.
 *
 * @param route Method and path, such as "POST /services/:id/claim".
 * @param options.summary One line for the OpenAPI document.
 * @param options.access `{isPublic: true}`, or the rule that assertAccess checks.
 * @param options.query zod schema of the query string.
 * @param options.body zod schema of the body.
 * @param options.statusCode Success status. A 201 route honours Idempotency-Key.
 * @param options.isTransactional True by default except for GET. Pass false if
 *   `handler` only reads, or is async and calls runTransaction itself.
 * @param options.rateLimit Route options of @fastify/rate-limit.
 */
function addUseCase(route, handler, options) {
  const [method, url] = route.split(' ');
  const {summary, access, query, body, rateLimit} = options;
  const {statusCode = 200, isTransactional = method !== 'GET'} = options;
  this.route({
    method,
    url,
    config: {access, rateLimit, statusCode},
    schema: {summary, ...(query && {querystring: query}), ...(body && {body})},
    handler: async (request, reply) => {
      const context = createContext(this.dependencies, request.actor);
      const input = {
        ...(query && request.query),
        ...(body && request.body),
        ...request.params,
      };
      const call = statusCode === 201 && readIdempotentCall(request, input);
      const runUseCase = () => handler(context, input, {request, reply});
      reply.code(statusCode);
      const runAuthorized = runIdempotent => {
        // The actor can have been blocked or removed while the body was arriving.
        if (method !== 'GET') {
          context.actor = request.authorizeActor(context);
        }
        return call ? runIdempotent(context, call, runUseCase) : runUseCase();
      };
      return isTransactional
        ? this.queueWrite(context, () => runAuthorized(runOnce))
        : runAuthorized(runOnceAsync);
    },
  });
}

export default createPlugin(async function registerUseCases(server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  // An action whose fields are all optional accepts an absent body, with or without Content-Type.
  server.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => parseJson(request, text || '{}', done),
  );
  server.addHook('preValidation', (request, reply, done) => {
    request.body ??= {};
    done();
  });
  server.setValidatorCompiler(validatorCompiler);
  server.decorate('addUseCase', addUseCase);
});
