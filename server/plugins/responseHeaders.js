import createPlugin from 'fastify-plugin';

/**
 * Keeps API responses out of HTTP caches, and sends the server's clock in
 * Server-Time (epoch milliseconds), so that a wrong device clock does not change
 * what the app shows as today, started or ended.
 */
export default createPlugin(async function registerResponseHeaders(server) {
  const {clock} = server.dependencies;
  server.addHook('preHandler', (request, reply, done) => {
    if (!request.url.startsWith('/app/')) {
      reply.header('cache-control', 'no-store');
      reply.header('server-time', clock.getTime());
    }
    done();
  });
});
