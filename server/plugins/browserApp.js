import {extname} from 'node:path';
import serveStatic from '@fastify/static';

const ROUTE_OPTIONS = {
  config: {access: {isPublic: true}, rateLimit: false},
  schema: {hide: true},
};

/** Serves the browser build in `config.webDirectory` at /app/. */
export default async function registerBrowserApp(server) {
  const {webDirectory} = server.dependencies.config;
  if (!webDirectory) {
    return;
  }
  await server.register(serveStatic, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
  });
  for (const url of ['/', '/app']) {
    server.get(url, ROUTE_OPTIONS, (request, reply) => reply.redirect('/app/'));
  }
  server.get('/app/*', ROUTE_OPTIONS, (request, reply) => {
    const path = request.params['*'];
    reply.header('vary', 'accept-encoding');
    // File names under assets/ contain a content hash. A path without an extension is a screen.
    return reply.sendFile(
      extname(path) ? path : 'index.html',
      path.startsWith('assets/') ? {maxAge: '1y', immutable: true} : {},
    );
  });
}
