import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import Button from '~components/Common/Button';
import Row from '~components/Common/Row';
import SegmentedControl from '~components/Common/SegmentedControl';
import Field from '~components/Form/Field';
import FormSheet from '~components/Form/FormSheet';
import TextField from '~components/Form/TextField';
import {formatInvitationText} from '~domain/invitationText';
import {invitationSchema} from '~domain/schemas/team';
import {useApiForm} from '~hooks/useApiForm';
import {useCreateInvitation} from '~hooks/useTeam';
import InvitationResult from './InvitationResult';
import ScopeField from './ScopeField';
import ShareButton from './ShareButton';

const STAFF_OPTIONS = [
  {value: 'planner', label: 'Planner'},
  {value: 'institution_admin', label: 'Admin'},
];

const ROLE_DESCRIPTIONS = {
  planner: 'Requests services and approves hours for what you tick below.',
  institution_admin: 'Manages all locations, rates, invoices and the team.',
  agency:
    'A coordinator can do all that you can: the CRM, planning, invoicing and these settings.',
  provider:
    'With a login they claim services, submit hours and download their invoices. Their history stays.',
  client:
    'With a login they request care, approve hours and read their invoices. Their history stays.',
};

function getTarget({institutionId, contact}) {
  if (contact?.type === 'institution') {
    return {
      title: `Invite to ${contact.name}`,
      role: 'institution_admin',
      institutionId: contact.id,
    };
  }
  if (contact) {
    return {
      title: `Invite ${contact.name}`,
      role: contact.type,
      contactId: contact.id,
    };
  }
  return institutionId
    ? {title: 'Invite to the team', role: 'planner', institutionId}
    : {title: 'Invite a coordinator', role: 'agency'};
}

/**
 * Creates an invitation, then shows its code for sharing.
 *
 * Props: onClose, and at most one of these; with neither it invites a coordinator.
 * - institutionId: invites a planner or admin
 * - contact: `{id, type, name, email}` of a CRM contact
 */
const InvitationSheet = ({onClose, ...props}) => {
  const [invitation, setInvitation] = useState(null);
  const {title, ...target} = getTarget(props);
  const {institutionId} = target;
  const form = useApiForm({
    schema: invitationSchema,
    mutation: useCreateInvitation(),
    defaultValues: {...target, scopes: [], email: props.contact?.email ?? ''},
    onSuccess: response => {
      form.reset();
      setInvitation(response);
    },
  });
  const role = useWatch({control: form.control, name: 'role'});
  // Both steps return a FormSheet, so iOS does not present one Modal while it dismisses another.
  if (invitation) {
    return (
      <FormSheet
        form={form}
        title="Invitation ready"
        onClose={onClose}
        footer={
          <Row align="stretch">
            <Button
              isFlexible
              variant="secondary"
              label="Done"
              onPress={() => onClose()}
            />
            <ShareButton isFlexible text={formatInvitationText(invitation)} />
          </Row>
        }>
        <InvitationResult invitation={invitation} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title={title}
      message={institutionId ? null : ROLE_DESCRIPTIONS[role]}
      submitLabel="Create invitation"
      onClose={onClose}>
      {institutionId ? (
        <Field
          form={form}
          name="role"
          label="Role"
          hint={ROLE_DESCRIPTIONS[role]}>
          {({value, onChange}) => (
            <SegmentedControl
              role="radio"
              label="Role"
              options={STAFF_OPTIONS}
              {...{value, onChange}}
            />
          )}
        </Field>
      ) : null}
      <TextField
        form={form}
        name="email"
        label="E-mail address (optional)"
        type="email"
        hint="Leave it empty to share the code yourself."
      />
      {role === 'planner' && (
        <ScopeField form={form} institutionId={institutionId} />
      )}
    </FormSheet>
  );
};

export default InvitationSheet;
