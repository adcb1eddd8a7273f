import createPlugin from 'fastify-plugin';
import {createWriteQueue} from '../core/writeQueue.js';

export default createPlugin(async function registerWriteQueue(server) {
  server.decorate('queueWrite', createWriteQueue(server.dependencies));
});
