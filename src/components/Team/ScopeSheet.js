import FormSheet from '~components/Form/FormSheet';
import {plannerScopesSchema} from '~domain/schemas/organisation';
import {useApiForm} from '~hooks/useApiForm';
import {useSetPlannerScopes} from '~hooks/useTeam';
import ScopeField from './ScopeField';

/**
 * Edits a planner's scope on the unit tree.
 *
 * Props: member (an item of useMembers), onClose.
 */
const ScopeSheet = ({member, onClose}) => {
  const form = useApiForm({
    schema: plannerScopesSchema,
    mutation: useSetPlannerScopes(),
    defaultValues: {scopes: member.scopes},
    buildVariables: ({scopes}) => ({id: member.id, scopes}),
    successMessage: 'Saved. The change applies at once.',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={member.name || member.email}
      onClose={onClose}>
      <ScopeField form={form} institutionId={member.institutionId} />
    </FormSheet>
  );
};

export default ScopeSheet;
