import {
  REQUESTER_ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {
  requestCancellationSchema,
  requestFilterSchema,
  requestNotesSchema,
  serviceRequestSchema,
} from '../../../domain/schemas/requests.js';
import {cancelRequest} from './cancelRequest.js';
import {editRequestNotes, takeOverRequest} from './changeRequest.js';
import {createRequest} from './createRequest.js';
import {listRecentRequests} from './listRecentRequests.js';
import {listRequests} from './listRequests.js';
import {previewRequest} from './previewRequest.js';
import {readRequest} from './readRequest.js';

const WRITE_ACCESS = {roles: REQUESTER_ROLES};
const READ_ACCESS = {roles: REQUESTER_ROLES, statuses: SETTLEMENT_STATUSES};

export default async function registerRequestRoutes(server) {
  server.addUseCase('POST /services', createRequest, {
    summary: 'Request one service per worker and date',
    access: WRITE_ACCESS,
    body: serviceRequestSchema,
    statusCode: 201,
  });
  server.addUseCase('POST /services/preview', previewRequest, {
    summary: 'Preview the services, cost and free providers of a request',
    access: WRITE_ACCESS,
    body: serviceRequestSchema,
    isTransactional: false,
  });
  server.addUseCase('GET /requests', listRequests, {
    summary: 'List requests, with a count per status',
    access: READ_ACCESS,
    query: requestFilterSchema,
  });
  server.addUseCase('GET /requests/recent', listRecentRequests, {
    summary: 'List the caller’s latest distinct requests',
    access: WRITE_ACCESS,
  });
  server.addUseCase('GET /requests/:id', readRequest, {
    summary: 'Read a request',
    access: READ_ACCESS,
  });
  server.addUseCase('PATCH /requests/:id', editRequestNotes, {
    summary: 'Edit the notes of a request',
    access: WRITE_ACCESS,
    body: requestNotesSchema,
  });
  server.addUseCase('POST /requests/:id/take-over', takeOverRequest, {
    summary: 'Become the requester of a request in scope',
    access: WRITE_ACCESS,
  });
  server.addUseCase('POST /requests/:id/cancel', cancelRequest, {
    summary: 'Cancel the services that have not started, on one date or all',
    access: WRITE_ACCESS,
    body: requestCancellationSchema,
  });
}
