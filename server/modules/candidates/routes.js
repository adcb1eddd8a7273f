import {REQUESTER_ROLES} from '../../../domain/constants.js';
import {
  candidateFilterSchema,
  draftCandidateFilterSchema,
} from '../../../domain/schemas/requests.js';
import {listDraftCandidates, listServiceCandidates} from './listCandidates.js';

export default async function registerCandidateRoutes(server) {
  server.addUseCase('GET /services/:id/candidates', listServiceCandidates, {
    summary: 'List the free, qualified providers for a service, by rank',
    access: {roles: REQUESTER_ROLES},
    query: candidateFilterSchema,
  });
  server.addUseCase('GET /candidates', listDraftCandidates, {
    summary: 'List the free, qualified providers for a new request, by rank',
    access: {roles: REQUESTER_ROLES},
    query: draftCandidateFilterSchema,
  });
}
