import rateLimit from '@fastify/rate-limit';
import createPlugin from 'fastify-plugin';
import {LIMITS} from '../../domain/constants.js';
import {ApiError} from '../core/errors.js';

/** Limits calls per session, and per IP address on public routes. */
export default createPlugin(
  async function registerRateLimit(server) {
    await server.register(rateLimit, {
      max: LIMITS.callsPerMinute,
      timeWindow: '1 minute',
      keyGenerator: request => request.actor?.tokenHash ?? request.ip,
      errorResponseBuilder: (request, {max, after}) =>
        new ApiError(
          429,
          'rate_limited',
          `You have reached the limit of ${max} requests. Try again in ${after}.`,
        ),
    });
  },
  {dependencies: ['authentication']},
);
