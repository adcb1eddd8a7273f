import Notice from '~components/Common/Notice';
import Section from '~components/Common/Section';
import TextField from '~components/Form/TextField';
import AgencyFormScreen from './components/AgencyFormScreen';

const INVOICE_FIELDS = [
  {
    name: 'vatRate',
    label: 'VAT rate (%)',
    type: 'decimal',
    hint: 'For providers who are liable for VAT, and for your fee.',
  },
  {
    name: 'vatExemptionText',
    label: 'VAT exemption text',
    hint: 'Printed instead of VAT for providers who are exempt.',
  },
  {name: 'paymentTermDays', label: 'Payment term (days)', type: 'integer'},
];
const FEE_FIELDS = [
  {
    name: 'feePerHour',
    label: 'Fee per hour',
    type: 'decimal',
    icon: 'currency-eur',
    hint: 'Enter 0 to charge no fee. Services that are already requested keep their fee.',
  },
  {
    name: 'chamberOfCommerceNo',
    label: 'Chamber of commerce number',
    type: 'code',
  },
  {name: 'vatNo', label: 'VAT number', type: 'code'},
  {name: 'iban', label: 'IBAN', type: 'code'},
];
const FIELD_NAMES = [...INVOICE_FIELDS, ...FEE_FIELDS].map(field => field.name);

const renderFields = (form, fields) =>
  fields.map(field => <TextField key={field.name} form={form} {...field} />);

/** Edits VAT, the payment term, the agency's fee, and the details that its fee invoices print. */
const AgencyInvoicingScreen = () => (
  <AgencyFormScreen title="Invoicing" fieldNames={FIELD_NAMES}>
    {form => (
      <>
        <Notice message="Invoices that are already issued do not change." />
        <Section title="All invoices">
          {renderFields(form, INVOICE_FIELDS)}
        </Section>
        <Section
          title="Mediation fee"
          description="With a fee, each institution and client also gets a weekly invoice from your agency. It needs the three numbers below.">
          {renderFields(form, FEE_FIELDS)}
        </Section>
      </>
    )}
  </AgencyFormScreen>
);

export default AgencyInvoicingScreen;
