import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import createPlugin from 'fastify-plugin';
import {Piscina} from 'piscina';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;

/** Adds `context.pdfPool`. Its threads start with the first task, and stop when idle and on close. */
export default createPlugin(async function registerPdfPool(server) {
  const pdfPool = new Piscina({
    filename: join(
      import.meta.dirname,
      '../modules/documents/pdf/renderInvoicePdf.js',
    ),
    minThreads: 0,
    maxThreads: Math.min(MAX_THREAD_COUNT, availableParallelism()),
    idleTimeout: IDLE_TIMEOUT_MS,
    // Without a limit V8 sizes each thread's heap by the host's memory, and collects late.
    resourceLimits: {maxOldGenerationSizeMb: 512},
  });
  server.dependencies.pdfPool = pdfPool;
  server.addHook('onClose', () => pdfPool.destroy());
});
