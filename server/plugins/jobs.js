import {Cron} from 'croner';
import createPlugin from 'fastify-plugin';
import {createContext} from '../core/context.js';

const EVERY_FIVE_SECONDS = '*/5 * * * * *';

/**
 * Decorates the server with `jobs`. A job is an idempotent function of the
 * database and the clock that does whatever is due, so a restart or a second
 * process repeats nothing.
 */
export default createPlugin(async function registerJobs(server) {
  const jobs = [];
  const shutdown = new AbortController();
  let timers = [];

  // Chains on the job's previous run, so one job never runs twice at the same time.
  function runJob(job) {
    const run = job.lastRun.then(() =>
      job.run({
        ...createContext(server.dependencies),
        shutdownSignal: shutdown.signal,
      }),
    );
    job.lastRun = run.catch(error =>
      server.log.error({err: error, job: job.name}, 'Job failed'),
    );
    return run;
  }

  function stopTimers() {
    timers.forEach(timer => timer.stop());
    timers = [];
  }

  server.decorate('jobs', {
    /** `run(context)` may be async; a long one stops at `context.shutdownSignal`. runDueJobs runs jobs by ascending `order`. */
    addJob({name, order, run}) {
      jobs.push({name, order, run, lastRun: Promise.resolve()});
      jobs.sort((first, second) => first.order - second.order);
    },
    async runDueJobs() {
      for (const job of jobs) {
        await runJob(job);
      }
    },
    /** Each job has its own timer, so a slow SMTP server does not delay offer expiry. */
    startTimers() {
      stopTimers();
      timers = jobs.map(
        job =>
          new Cron(EVERY_FIVE_SECONDS, {protect: true, catch: true}, () =>
            runJob(job),
          ),
      );
    },
    stopTimers,
  });

  server.addHook('preClose', async () => {
    stopTimers();
    shutdown.abort();
    await Promise.all(jobs.map(job => job.lastRun));
  });
});
