import {EventEmitter} from 'node:events';
import {maxHeaderSize} from 'node:http';
import {join} from 'node:path';
import autoload from '@fastify/autoload';
import Fastify, {LogController} from 'fastify';
import {LIMITS} from '../domain/constants.js';

/**
 * Builds the Fastify server. The caller awaits `ready()` or `listen()`, and starts the job timers.
 * Everything in plugins/ is loaded, and every routes.js, *Routes.js and jobs.js in modules/.
 *
 * @param adapters.database A migrated better-sqlite3 connection.
 * @param adapters.clock `{getTime()}`, which returns epoch milliseconds.
 * @param adapters.mailer `{sendMail({to, subject, text})}`, or null to send no mail.
 * @param adapters.config `{publicUrl, webDirectory, logger, trustProxy}`.
 */
export function buildServer({database, clock, mailer, config}) {
  const server = Fastify({
    logger: config.logger,
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    // Autoload imports every module as one plugin, which a loaded machine does not finish in the default 10 s.
    pluginTimeout: 120_000,
    // An id of any length reaches its route, which answers 401, 403 or 404.
    routerOptions: {maxParamLength: maxHeaderSize},
    // Handles an undecodable URL, which reaches no route.
    frameworkErrors: (error, request, reply) =>
      request.url.startsWith('/app/')
        ? reply.redirect('/app/')
        : server.errorHandler(error, request, reply),
  });
  server.decorate('dependencies', {
    database,
    clock,
    mailer,
    config,
    log: server.log,
    emitter: new EventEmitter(),
  });
  server.register(autoload, {dir: join(import.meta.dirname, 'plugins')});
  server.register(autoload, {
    dir: join(import.meta.dirname, 'modules'),
    dirNameRoutePrefix: false,
    matchFilter: /(?:routes|\bjobs)\.js$/i,
  });
  return server;
}
