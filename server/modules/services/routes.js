import {
  REQUESTER_ROLES,
  ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {pageSchema} from '../../../domain/schemas/fields.js';
import {
  allocationSchema,
  cancellationSchema,
  offerSchema,
  scheduleFilterSchema,
  serviceActionSchema,
  serviceFilterSchema,
} from '../../../domain/schemas/services.js';
import {allocateService} from './allocateService.js';
import {cancelService} from './cancelService.js';
import {acceptOffer, claimService} from './claimService.js';
import {
  listOtherPositions,
  listSchedule,
  listServices,
} from './listServices.js';
import {offerService} from './offerService.js';
import {readService} from './readService.js';
import {
  declineOffer,
  reopenService,
  withdrawFromService,
} from './reopenService.js';
import {restoreService} from './restoreService.js';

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
  server.addUseCase('GET /services/:id/other-positions', listOtherPositions, {
    summary: 'List the open services that are identical to a service',
    access: {roles: ['provider']},
    query: pageSchema,
  });
  server.addUseCase('GET /schedule', listSchedule, {
    summary: 'List the provider’s assigned and completed services',
    access: {roles: ['provider'], statuses: SETTLEMENT_STATUSES},
    query: scheduleFilterSchema,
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
  server.addUseCase('POST /services/:id/decline', declineOffer, {
    summary: 'Decline an offer',
    access: {roles: ['provider']},
    body: serviceActionSchema,
  });
  server.addUseCase('POST /services/:id/withdraw', withdrawFromService, {
    summary: 'Withdraw from an assigned service before its start',
    access: {roles: ['provider']},
    body: serviceActionSchema,
  });
  server.addUseCase('POST /services/:id/offer', offerService, {
    summary: 'Offer an open service to a provider',
    access: {roles: REQUESTER_ROLES},
    body: offerSchema,
  });
  server.addUseCase('POST /services/:id/reopen', reopenService, {
    summary: 'End an offer and open the service to everyone',
    access: {roles: REQUESTER_ROLES},
    body: serviceActionSchema,
  });
  server.addUseCase('POST /services/:id/allocate', allocateService, {
    summary: 'Allocate a service to a unit inside the requested one',
    access: {roles: REQUESTER_ROLES},
    body: allocationSchema,
  });
  server.addUseCase('POST /services/:id/restore', restoreService, {
    summary: 'Restore a service that was cancelled after its start',
    access: {roles: ['agency']},
    body: serviceActionSchema,
  });
  server.addUseCase('POST /services/:id/cancel', cancelService, {
    summary: 'Cancel a service',
    access: {roles: REQUESTER_ROLES},
    body: cancellationSchema,
  });
}
