import {useState} from 'react';
import Button from '~components/Common/Button';
import IconButton from '~components/Common/IconButton';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import FormSheet from '~components/Form/FormSheet';
import MutationSheet from '~components/Form/MutationSheet';
import TextField from '~components/Form/TextField';
import NextPageButton from '~components/Layout/NextPageButton';
import QueryView from '~components/Layout/QueryView';
import {useToday} from '~context/SessionContext';
import {noteSchema} from '~domain/schemas/crm';
import {useApiForm} from '~hooks/useApiForm';
import {useCreateNote, useDeleteNote, useNotes} from '~hooks/useContacts';
import {formatDateTime, joinParts} from '~utils/format';

const NewNoteSheet = ({contactId, onClose}) => {
  const form = useApiForm({
    schema: noteSchema,
    mutation: useCreateNote(),
    defaultValues: {text: ''},
    buildVariables: ({text}) => ({id: contactId, text}),
    successMessage: 'Note saved.',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="New note"
      submitLabel="Save note"
      onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label="Note"
        type="multiline"
        autoFocus
      />
    </FormSheet>
  );
};

const DeletionSheet = ({note, onClose}) => {
  const deletion = useDeleteNote();
  return (
    <MutationSheet
      title="Delete this note?"
      message="It is deleted for all coordinators, and cannot be restored."
      confirmLabel="Delete"
      isDestructive
      mutation={deletion}
      variables={note}
      successMessage="Note deleted."
      onClose={onClose}
    />
  );
};

/**
 * The coordinators' notes about a contact, newest first.
 *
 * Props: contactId.
 */
const NotesSection = ({contactId}) => {
  const query = useNotes(contactId);
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const [noteToDelete, setNoteToDelete] = useState(null);

  const renderNote = note => (
    <ListRow
      key={note.id}
      title={note.text}
      subtitle={joinParts(
        note.authorName,
        formatDateTime(note.createdAt, today),
      )}
      action={
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label="Delete note"
          onPress={() => setNoteToDelete(note)}
        />
      }
    />
  );

  return (
    <Section
      title="Notes"
      description="Only coordinators see these"
      action={
        <Button
          variant="link"
          icon="plus"
          label="Add note"
          onPress={() => setIsAdding(true)}
        />
      }>
      <QueryView query={query} hasNotice={false}>
        {({items}) => (
          <ListCard>
            {items.map(renderNote)}
            {items.length === 0 && (
              <ListRow
                icon="note-text-outline"
                title="No notes yet"
                subtitle="Keep track of calls and agreements here."
              />
            )}
            {query.hasNextPage && (
              <NextPageButton query={query} label="Show earlier notes" />
            )}
          </ListCard>
        )}
      </QueryView>
      {isAdding && (
        <NewNoteSheet
          contactId={contactId}
          onClose={() => setIsAdding(false)}
        />
      )}
      {noteToDelete && (
        <DeletionSheet
          note={noteToDelete}
          onClose={() => setNoteToDelete(null)}
        />
      )}
    </Section>
  );
};

export default NotesSection;
