import {sendDueMail} from './sendDueMail.js';

export default async function registerMailJob(server) {
  if (server.dependencies.mailer) {
    server.jobs.addJob({name: 'sendDueMail', order: 90, run: sendDueMail});
  }
}
