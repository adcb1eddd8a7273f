import {runDueWeeklyRuns} from './weeklyRun.js';

export default async function registerInvoiceJobs(server) {
  server.jobs.addJob({
    name: 'weeklyInvoiceRun',
    order: 20,
    run: runDueWeeklyRuns,
  });
}
