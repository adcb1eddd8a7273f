import createPlugin from 'fastify-plugin';

/** At the debug level, logs each request by its route pattern. URLs are not logged: a query can hold a name or a code. */
export default createPlugin(async function registerRequestLog(server) {
  if (server.log.isLevelEnabled?.('debug')) {
    server.addHook('onResponse', async (request, reply) => {
      request.log.debug(
        {
          method: request.method,
          route: request.routeOptions.url,
          statusCode: reply.statusCode,
          durationMs: Math.round(reply.elapsedTime),
          ip: request.ip,
        },
        'Request completed',
      );
    });
  }
});
