import {useState} from 'react';
import Button from '~components/Common/Button';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import {useUser} from '~context/SessionContext';
import {LEVEL_ICONS} from '~utils/icons';
import {composeMail, dialPhone} from '~utils/links';
import {describeScopes} from './describeAccess';
import RemoveMemberSheet from './RemoveMemberSheet';
import ScopeSheet from './ScopeSheet';

/**
 * A member's contact details, with the ways to change a planner's scope and to remove them.
 *
 * Props: member (an item of useMembers), units (to name scopes), isLastCoordinator, onClose.
 */
const MemberSheet = ({member, units, isLastCoordinator, onClose}) => {
  const {id, role, name, email, phone, scopes} = member;
  const isOwnAccount = useUser().id === id;
  const [step, setStep] = useState('details');
  if (step === 'scope') {
    return <ScopeSheet member={member} onClose={onClose} />;
  }
  if (step === 'removal') {
    return <RemoveMemberSheet {...{member, isOwnAccount, onClose}} />;
  }
  return (
    <Sheet title={name || email} onClose={onClose}>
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
    </Sheet>
  );
};

export default MemberSheet;
