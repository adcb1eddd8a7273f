import {formatInstant} from '../../../domain/time.js';
import {queueSignal} from '../../core/context.js';
import {requireFound} from '../../core/errors.js';
import {createId} from '../../core/identifiers.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {executeStatement, insertRow} from '../../database/statements.js';
import {getContact} from './getContact.js';

function presentNote({actor}, note) {
  return {...note, createdAt: formatInstant(note.createdAt, actor.timeZone)};
}

// The contact is outside the audience, so they cannot tell that a note was written.
function signalNoteChange(context) {
  queueSignal(context, {
    topics: ['crm'],
    userIds: listCoordinatorIds(context, context.actor.agencyId),
  });
}

/** Lists the notes about a contact, newest first. */
export function listNotes(context, input) {
  getContact(context, input.id);
  const query = {
    select: `SELECT n.id, n.contact_id, n.author_id, author.name AS author_name, n.text, n.created_at
      FROM crm_notes n JOIN users author ON author.id = n.author_id`,
    conditions: ['n.contact_id = @id', 'n.agency_id = @actorAgencyId'],
    orderBy: {id: 'n.id'},
    isDescending: true,
    presentRow: presentNote,
  };
  return selectPage(context, query, input);
}

export function createNote(context, {id, text}) {
  const {actor, now} = context;
  const note = {
    id: createId(),
    contactId: getContact(context, id).id,
    authorId: actor.id,
    text,
    createdAt: now,
  };
  insertRow(context, 'crm_notes', {...note, agencyId: actor.agencyId});
  signalNoteChange(context);
  return presentNote(context, {...note, authorName: actor.name});
}

export function deleteNote(context, {id, noteId}) {
  const deletedCount = executeStatement(
    context,
    'DELETE FROM crm_notes WHERE id = @noteId AND contact_id = @id AND agency_id = @actorAgencyId',
    {id, noteId},
  );
  requireFound(deletedCount, 'note');
  signalNoteChange(context);
}
