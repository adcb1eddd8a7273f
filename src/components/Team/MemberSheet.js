import {useState} from 'react';
import Button from '~components/Common/Button';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Text from '~components/Common/Text';
import FormSheet from '~components/Form/FormSheet';
import {useUser} from '~context/SessionContext';
import {plannerScopesSchema} from '~domain/schemas/organisation';
import {useApiForm} from '~hooks/useApiForm';
import {useRemoveMember, useSetPlannerScopes} from '~hooks/useTeam';
import {LEVEL_ICONS} from '~utils/icons';
import {composeMail, dialPhone} from '~utils/links';
import {describeScopes} from './describeAccess';
import ScopeField from './ScopeField';

function describeRemoval(name, isOwnAccount) {
  return isOwnAccount
    ? {
        title: 'Leave this team?',
        message:
          'You lose access at once, and the invitations that you created stop working. To come back you need a new invitation.',
        confirmLabel: 'Leave',
        successMessage: 'You have left the team.',
      }
    : {
        title: `Remove ${name}?`,
        message:
          'They lose access at once, and the invitations that they created stop working. Their requests stay, and a colleague can take them over.',
        confirmLabel: 'Remove',
        successMessage: `${name} is removed.`,
      };
}

/**
 * A member's contact details, with the ways to change a planner's scope and to remove them.
 *
 * Props: member (an item of useMembers), units (to name scopes), isLastCoordinator, onClose.
 */
const MemberSheet = ({member, units, isLastCoordinator, onClose}) => {
  const {id, role, email, phone, scopes} = member;
  const name = member.name || email;
  const isOwnAccount = useUser().id === id;
  const removal = useRemoveMember();
  const form = useApiForm({
    schema: plannerScopesSchema,
    mutation: useSetPlannerScopes(),
    defaultValues: {scopes},
    buildVariables: values => ({id, ...values}),
    successMessage: 'Saved. The change applies at once.',
    onSuccess: onClose,
  });
  const [step, setStep] = useState('details');

  // Every step returns a FormSheet, so iOS does not present one Modal while it dismisses another.
  const sheetProps = {form, title: name, onClose};
  if (step === 'scope') {
    return (
      <FormSheet {...sheetProps}>
        <ScopeField form={form} institutionId={member.institutionId} />
      </FormSheet>
    );
  }
  if (step === 'removal') {
    const {successMessage, ...texts} = describeRemoval(name, isOwnAccount);
    return (
      <FormSheet
        {...sheetProps}
        {...texts}
        isDestructive
        isPending={removal.isPending}
        onConfirm={() =>
          removal.submit(id, {successMessage, onSuccess: onClose})
        }
      />
    );
  }
  return (
    <FormSheet {...sheetProps} footer={null}>
      <ListCard>
        {role === 'planner' && (
          <ListRow
            icon={LEVEL_ICONS.location}
            title="Locations and departments"
            subtitle={describeScopes(scopes, units)}
            onPress={() => setStep('scope')}
          />
        )}
        <ListRow
          icon="email-outline"
          title="E-mail"
          subtitle={email}
          onPress={() => composeMail(email)}
        />
        {phone ? (
          <ListRow
            icon="phone-outline"
            title="Call"
            subtitle={phone}
            onPress={() => dialPhone(phone)}
          />
        ) : null}
      </ListCard>
      <Button
        variant="dangerOutline"
        icon="account-remove-outline"
        label={isOwnAccount ? 'Leave the team' : 'Remove from the team'}
        isDisabled={isLastCoordinator}
        onPress={() => setStep('removal')}
      />
      {isLastCoordinator && (
        <Text variant="meta" isCentered>
          An agency always keeps at least one coordinator.
        </Text>
      )}
    </FormSheet>
  );
};

export default MemberSheet;
