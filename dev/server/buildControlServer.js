import Fastify from 'fastify';
import * as z from 'zod';
import {dateTimeSchema} from '../../domain/schemas/fields.js';
import {parseDateTime} from '../../domain/time.js';
import errorHandler from '../../server/plugins/errorHandler.js';
import useCases from '../../server/plugins/useCases.js';
import {TIME_ZONE} from '../logins.js';

const instantSchema = dateTimeSchema
  .transform(dateTime => parseDateTime(dateTime, TIME_ZONE))
  .nullable()
  .default(null);

/** Builds the /dev routes, which control `devServer` and need no token. */
export async function buildControlServer(devServer) {
  const server = Fastify({logger: {level: 'error'}});
  await server.register(errorHandler);
  await server.register(useCases);
  server.post(
    '/dev/reset',
    {
      schema: {
        body: z.object({seed: z.boolean().default(true), now: instantSchema}),
      },
    },
    request => devServer.resetInstance(request.body),
  );
  server.put(
    '/dev/clock',
    {schema: {body: z.object({now: instantSchema})}},
    async request => {
      devServer.instance.setClock(request.body.now);
      return {now: new Date(devServer.instance.clock.getTime()).toISOString()};
    },
  );
  server.put(
    '/dev/delay',
    {schema: {body: z.object({delayMs: z.int().min(0).max(120_000)})}},
    async request => {
      devServer.instance.delayMs = request.body.delayMs;
      return request.body;
    },
  );
  server.post('/dev/jobs', async () => {
    await devServer.instance.server.jobs.runDueJobs();
    return {};
  });
  server.get('/dev/mail', async () => ({
    items: devServer.instance.mailer.messages,
    nextCursor: null,
  }));
  await server.ready();
  return server;
}
