import {contactApprovalSchema} from '../../../domain/schemas/crm.js';
import {approveContact} from './approveContact.js';
import {getContact} from './getContact.js';

const COORDINATORS = {roles: ['agency']};

export default async function registerCrmRoutes(server) {
  server.addUseCase('GET /crm/contacts/:id', getContact, {
    summary: 'Read a contact',
    access: COORDINATORS,
  });
  server.addUseCase('POST /crm/contacts/:id/approve', approveContact, {
    summary: 'Approve a contact',
    access: COORDINATORS,
    body: contactApprovalSchema,
  });
}
