import {expireOffers} from './reopenService.js';

export default async function registerServiceJobs(server) {
  server.jobs.addJob({name: 'expireOffers', order: 10, run: expireOffers});
}
