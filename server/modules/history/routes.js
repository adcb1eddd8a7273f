import {
  REQUESTER_ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {pageSchema} from '../../../domain/schemas/fields.js';
import {listServiceHistory} from './listServiceHistory.js';

export default async function registerHistoryRoutes(server) {
  // Not for providers: the history of a reopened service names other providers.
  server.addUseCase('GET /services/:id/history', listServiceHistory, {
    summary: 'List the changes of a service, newest first',
    access: {roles: REQUESTER_ROLES, statuses: SETTLEMENT_STATUSES},
    query: pageSchema,
  });
}
