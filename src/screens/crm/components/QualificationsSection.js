import {useState} from 'react';
import Button from '~components/Common/Button';
import IconButton from '~components/Common/IconButton';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import OptionSheet from '~components/Common/OptionSheet';
import Section from '~components/Common/Section';
import MutationSheet from '~components/Form/MutationSheet';
import {useAgency} from '~hooks/useAgency';
import {
  useConfirmQualification,
  useRemoveQualification,
} from '~hooks/useContacts';
import {QUALIFICATION_ICON} from '~utils/icons';
import {getContactName} from '../contactLabels';

const CONFIRMED_ROW = {
  icon: 'check-decagram-outline',
  tone: 'success',
  subtitle: 'Confirmed',
};
const DECLARED_ROW = {
  icon: 'clock-outline',
  tone: 'warning',
  subtitle: 'Awaiting check',
};

const RemovalSheet = ({provider, qualification, onClose}) => {
  const removal = useRemoveQualification();
  return (
    <MutationSheet
      title={`Remove ${qualification}?`}
      message={`${getContactName(provider)} can no longer claim or accept services that need it, and such offers reopen. Services that are already assigned stay.`}
      confirmLabel="Remove"
      isDestructive
      mutation={removal}
      variables={{id: provider.id, qualification}}
      successMessage={`${qualification} is removed.`}
      onClose={onClose}
    />
  );
};

/**
 * A provider's qualifications, to confirm, add and remove.
 *
 * Props: provider (a contact).
 */
const QualificationsSection = ({provider}) => {
  const {qualifications, confirmedQualifications, registrationNo} =
    provider.providerProfile;
  const confirmation = useConfirmQualification();
  const [isAdding, setIsAdding] = useState(false);
  const [nameToRemove, setNameToRemove] = useState(null);
  const otherNames = (useAgency().data?.qualifications ?? []).filter(
    name => !qualifications.includes(name),
  );

  const confirmQualification = qualification =>
    confirmation.submit(
      {id: provider.id, qualification},
      {successMessage: `${qualification} is confirmed.`},
    );

  const renderQualification = name => {
    const isConfirmed = confirmedQualifications.includes(name);
    return (
      <ListRow
        key={name}
        title={name}
        {...(isConfirmed ? CONFIRMED_ROW : DECLARED_ROW)}
        action={
          <>
            {!isConfirmed && provider.status !== 'pending' && (
              <Button
                variant="link"
                label="Confirm"
                aria-label={`Confirm ${name}`}
                requiresConnection
                isDisabled={confirmation.isPending}
                onPress={() => confirmQualification(name)}
              />
            )}
            <IconButton
              icon="close"
              color="textSecondary"
              label={`Remove ${name}`}
              onPress={() => setNameToRemove(name)}
            />
          </>
        }
      />
    );
  };

  return (
    <Section
      title="Qualifications"
      description={
        registrationNo
          ? `Registration number ${registrationNo}`
          : 'No registration number'
      }
      action={
        otherNames.length > 0 && (
          <Button
            variant="link"
            icon="plus"
            label="Add"
            aria-label="Add qualification"
            requiresConnection
            onPress={() => setIsAdding(true)}
          />
        )
      }>
      <ListCard>
        {qualifications.map(renderQualification)}
        {qualifications.length === 0 && (
          <ListRow
            icon={QUALIFICATION_ICON}
            title="No qualifications yet"
            subtitle="They need one to see and claim services."
          />
        )}
      </ListCard>
      {isAdding && (
        <OptionSheet
          title="Add a qualification"
          options={otherNames.map(name => ({value: name, label: name}))}
          onChange={confirmQualification}
          onClose={() => setIsAdding(false)}
        />
      )}
      {nameToRemove && (
        <RemovalSheet
          provider={provider}
          qualification={nameToRemove}
          onClose={() => setNameToRemove(null)}
        />
      )}
    </Section>
  );
};

export default QualificationsSection;
