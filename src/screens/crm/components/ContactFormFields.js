import {useWatch} from 'react-hook-form';
import ClientProfileFields from '~components/Account/ClientProfileFields';
import ContactFields from '~components/Account/ContactFields';
import ProviderBillingFields from '~components/Account/ProviderBillingFields';
import ProviderWorkFields from '~components/Account/ProviderWorkFields';
import Section from '~components/Common/Section';
import TextField from '~components/Form/TextField';
import InstitutionFields from '~components/Unit/InstitutionFields';

/**
 * The fields of contactSchema for the form's `type`.
 *
 * Props: form, hasLogin.
 */
const ContactFormFields = ({form, hasLogin}) => {
  const type = useWatch({control: form.control, name: 'type'});
  const isLoginAddress = hasLogin && type !== 'institution';
  return (
    <>
      {type === 'institution' ? (
        <>
          <InstitutionFields form={form} />
          <TextField form={form} name="phone" label="Phone" type="phone" />
        </>
      ) : (
        <ContactFields form={form} />
      )}
      <TextField
        form={form}
        name="email"
        label="E-mail address"
        type="email"
        autoComplete="off"
        readOnly={isLoginAddress}
        hint={
          isLoginAddress
            ? 'They sign in with this address, so you cannot change it.'
            : 'Optional. Nothing is sent until you invite them.'
        }
      />
      {type === 'provider' && (
        <>
          <Section title="Work" />
          <ProviderWorkFields form={form} />
          <Section
            title="Billing details"
            description={
              hasLogin
                ? 'They are notified when you change their IBAN.'
                : 'Needed before their first invoice.'
            }
          />
          <ProviderBillingFields form={form} />
        </>
      )}
      {type === 'client' && (
        <>
          <Section title="Home address" />
          <ClientProfileFields form={form} />
        </>
      )}
    </>
  );
};

export default ContactFormFields;
