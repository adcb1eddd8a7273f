import {useState} from 'react';
import {View} from 'react-native';
import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import OfflineHint from '~components/Common/OfflineHint';
import OptionRow from '~components/Common/OptionRow';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import {useAgency} from '~hooks/useAgency';
import {useApproveContact} from '~hooks/useContacts';
import {getContactName} from '../contactLabels';

const CONSEQUENCES = {
  provider:
    'They are notified, and can claim and accept services for the qualifications that you confirm here.',
  client: 'They are notified, and can request care at home.',
  institution:
    'Its staff are notified, see which providers are free and can offer them services. Its services lose the tag “Not yet verified” and can be invoiced.',
};

const QualificationChoice = ({declaredNames, names, onChange}) => {
  const agencyNames = useAgency().data?.qualifications ?? [];
  return (
    <>
      <View role="group" aria-label="Qualifications to confirm">
        {[...new Set([...declaredNames, ...agencyNames])].map(name => {
          const otherNames = names.filter(other => other !== name);
          const isSelected = names.includes(name);
          return (
            <OptionRow
              key={name}
              label={name}
              description={declaredNames.includes(name) && 'On their profile'}
              isMultiple
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? otherNames : [...names, name])
              }
            />
          );
        })}
      </View>
      {names.length === 0 && (
        <Notice
          tone="warning"
          message="Without a qualification they see no open services. You can add one later."
        />
      )}
    </>
  );
};

/**
 * Approves a pending contact, and can go on to the next one.
 *
 * Props: contact, onOpenContact({id, type}), onClose.
 */
const ApprovalSheet = ({contact, onOpenContact, onClose}) => {
  const approval = useApproveContact();
  const declaredNames = contact.providerProfile?.qualifications;
  const [qualifications, setQualifications] = useState(declaredNames);
  const name = getContactName(contact);
  const hasNext = Boolean(contact.nextPendingContact);

  const getButtonProps = shouldOpenNext => ({
    requiresConnection: true,
    isLoading: approval.isPending,
    onPress: () =>
      approval.submit(
        {id: contact.id, qualifications, expectedStatus: 'pending'},
        {
          successMessage: `${name} is approved.`,
          onSuccess: ({nextPendingContact}) => {
            onClose();
            if (shouldOpenNext && nextPendingContact) {
              onOpenContact(nextPendingContact);
            }
          },
        },
      ),
  });

  return (
    <Sheet
      title={`Approve ${name}?`}
      onClose={onClose}
      footer={
        <>
          <OfflineHint />
          {hasNext && (
            <Button label="Approve and next" {...getButtonProps(true)} />
          )}
          <Button
            label="Approve"
            variant={hasNext ? 'secondary' : 'primary'}
            {...getButtonProps(false)}
          />
        </>
      }>
      <Text color="textSecondary">{CONSEQUENCES[contact.type]}</Text>
      {declaredNames && (
        <QualificationChoice
          declaredNames={declaredNames}
          names={qualifications}
          onChange={setQualifications}
        />
      )}
    </Sheet>
  );
};

export default ApprovalSheet;
