import {announceDueRequests} from './announceDueRequests.js';

export default async function registerRequestJobs(server) {
  // After expireOffers, so that a service that it opens is announced in the same round.
  server.jobs.addJob({
    name: 'announceDueRequests',
    order: 15,
    run: announceDueRequests,
  });
}
