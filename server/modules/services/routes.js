import {
  REQUESTER_ROLES,
  ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {datedPageSchema} from '../../../domain/schemas/fields.js';
import {
  cancellationSchema,
  offerSchema,
  serviceActionSchema,
  serviceFilterSchema,
} from '../../../domain/schemas/services.js';
import {cancelService} from './cancelService.js';
import {acceptOffer, claimService} from './claimService.js';
import {listSchedule, listServices, readService} from './listServices.js';
import {offerService} from './offerService.js';

export default async function registerServiceRoutes(server) {
  server.addUseCase('GET /services', listServices, {
    summary: 'List services by start time',
    access: {roles: ROLES, statuses: SETTLEMENT_STATUSES},
    query: serviceFilterSchema,
  });
  server.addUseCase('GET /services/:id', readService, {
    summary: 'Read a service',
    access: {roles: ROLES, statuses: SETTLEMENT_STATUSES},
  });
  server.addUseCase('GET /schedule', listSchedule, {
    summary: 'List the provider’s assigned and completed services',
    access: {roles: ['provider'], statuses: SETTLEMENT_STATUSES},
    query: datedPageSchema,
  });
  server.addUseCase('POST /services/:id/claim', claimService, {
    summary: 'Claim an open service',
    access: {roles: ['provider']},
    body: serviceActionSchema,
  });
  server.addUseCase('POST /services/:id/accept', acceptOffer, {
    summary: 'Accept an offer',
    access: {roles: ['provider', 'agency']},
    body: serviceActionSchema,
  });
  server.addUseCase('POST /services/:id/offer', offerService, {
    summary: 'Offer an open service to a provider',
    access: {roles: REQUESTER_ROLES},
    body: offerSchema,
  });
  server.addUseCase('POST /services/:id/cancel', cancelService, {
    summary: 'Cancel a service',
    access: {roles: REQUESTER_ROLES},
    body: cancellationSchema,
  });
}
