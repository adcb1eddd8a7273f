import {
  contactApprovalSchema,
  contactChangesSchema,
  contactFilterSchema,
  contactHistorySchema,
  contactQualificationSchema,
  contactSchema,
  contactSearchSchema,
  noteSchema,
} from '../../../domain/schemas/crm.js';
import {pageSchema} from '../../../domain/schemas/fields.js';
import {approveContact, blockContact, unblockContact} from './contactStatus.js';
import {listContactHistory} from './listContactHistory.js';
import {countContacts, listContacts} from './listContacts.js';
import {createNote, deleteNote, listNotes} from './notes.js';
import {confirmQualification, removeQualification} from './qualifications.js';
import {readContact} from './readContact.js';
import {createContact, updateContact} from './saveContact.js';

export default async function registerCrmRoutes(server) {
  const addRoute = (route, handler, options) =>
    server.addUseCase(route, handler, {
      access: {roles: ['agency']},
      ...options,
    });

  addRoute('GET /crm/contacts', listContacts, {
    summary: 'List and search the contacts of one type, pending ones first',
    query: contactFilterSchema,
  });
  addRoute('GET /crm/contact-counts', countContacts, {
    summary: 'Count contacts by type and status',
    query: contactSearchSchema,
  });
  addRoute('POST /crm/contacts', createContact, {
    summary: 'Add a contact without a login',
    body: contactSchema,
    statusCode: 201,
  });
  addRoute('GET /crm/contacts/:id', readContact, {summary: 'Read a contact'});
  addRoute('PATCH /crm/contacts/:id', updateContact, {
    summary: 'Change a contact',
    body: contactChangesSchema,
  });
  addRoute('POST /crm/contacts/:id/approve', approveContact, {
    summary: 'Approve a contact and confirm a provider’s qualifications',
    body: contactApprovalSchema,
  });
  addRoute('POST /crm/contacts/:id/block', blockContact, {
    summary: 'Block a contact, and reopen or cancel their future services',
  });
  addRoute('POST /crm/contacts/:id/unblock', unblockContact, {
    summary: 'Restore the status that a contact had before the block',
  });
  addRoute('POST /crm/contacts/:id/qualifications', confirmQualification, {
    summary: 'Confirm or add a provider’s qualification',
    body: contactQualificationSchema,
  });
  addRoute('DELETE /crm/contacts/:id/qualifications', removeQualification, {
    summary: 'Remove a provider’s qualification',
    query: contactQualificationSchema,
  });
  addRoute('GET /crm/contacts/:id/notes', listNotes, {
    summary: 'List the notes about a contact, newest first',
    query: pageSchema,
  });
  addRoute('POST /crm/contacts/:id/notes', createNote, {
    summary: 'Add a note',
    body: noteSchema,
    statusCode: 201,
  });
  addRoute('DELETE /crm/contacts/:id/notes/:noteId', deleteNote, {
    summary: 'Delete a note',
    statusCode: 204,
  });
  addRoute('GET /crm/contacts/:id/history', listContactHistory, {
    summary: 'List the events of a contact, newest first',
    query: contactHistorySchema,
  });
}
