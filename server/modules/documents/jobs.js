import {renderPendingPdfs} from './invoicePdfs.js';

export default async function registerDocumentJobs(server) {
  server.jobs.addJob({
    name: 'renderPendingPdfs',
    order: 30,
    run: renderPendingPdfs,
  });
}
