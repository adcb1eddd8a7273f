import {useState} from 'react';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import MutationSheet from '~components/Form/MutationSheet';
import Row from '~components/Common/Row';
import Section from '~components/Common/Section';
import CodeBox from '~components/Team/CodeBox';
import ShareButton from '~components/Team/ShareButton';
import {useRenewRegistrationCode} from '~hooks/useAgency';

/**
 * The agency's reusable registration code, with Share and Renew.
 *
 * Props: agency (from useAgency).
 */
const RegistrationCodeSection = ({agency}) => {
  const {name, registrationCode, registrationUrl} = agency;
  const renewal = useRenewRegistrationCode();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section
      title="Registration code"
      description="Providers, clients and institutions register with it. You approve them in the CRM.">
      <Card>
        <CodeBox code={registrationCode} caption="Works any number of times" />
        <Row align="stretch">
          <Button
            isCompact
            isFlexible
            variant="secondary"
            icon="refresh"
            label="Renew"
            onPress={() => setIsConfirming(true)}
          />
          <ShareButton
            isCompact
            isFlexible
            variant="secondary"
            text={`Register with ${name} on Curashift: ${registrationUrl}\n\nOr enter this code in the app: ${registrationCode}`}
          />
        </Row>
      </Card>
      {isConfirming && (
        <MutationSheet
          title="Renew the registration code?"
          message="The current code and its link stop working. Accounts that have already registered stay."
          confirmLabel="Renew code"
          isDestructive
          mutation={renewal}
          successMessage="You have a new code."
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
};

export default RegistrationCodeSection;
