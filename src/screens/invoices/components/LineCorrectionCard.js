import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import SwitchRow from '~components/Common/SwitchRow';
import Text from '~components/Common/Text';
import Field from '~components/Form/Field';
import TextField from '~components/Form/TextField';
import {
  describeLineHours,
  describeLineTime,
} from '~components/Invoice/describeInvoice';
import InvoiceLineRow from '~components/Invoice/InvoiceLineRow';
import WorkedTimeFields from '~components/Timesheet/WorkedTimeFields';
import {formatMoney} from '~domain/money';

function describeResult({values, preview}) {
  if (!values) {
    return 'Copied as it is';
  }
  if (values.excluded) {
    return 'Left off';
  }
  return preview
    ? `${describeLineHours(preview)} = ${formatMoney(preview.amount)}`
    : 'Check the times and the rate';
}

const CorrectionFields = ({form, row: {index, values, preview}}) => (
  <>
    {!values.excluded && (
      <>
        <WorkedTimeFields
          form={form}
          namePrefix={`lines.${index}.`}
          workedTime={preview}
        />
        <TextField
          form={form}
          name={`lines.${index}.rate`}
          label="Hourly rate"
          type="decimal"
          icon="currency-eur"
        />
      </>
    )}
    <Field form={form} name={`lines.${index}.excluded`}>
      {({value, onChange}) => (
        <SwitchRow
          label="Leave this line off"
          description="These hours will not be invoiced again."
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  </>
);

/**
 * One line of a credited invoice, with its fields while it is being corrected.
 *
 * Props:
 * - form (useApiForm), type (of the invoice)
 * - row: `{line, index, values, preview}`; `values` is `lines[index]` of the form, or undefined for a copied line
 * - onToggle: starts or discards the correction
 */
const LineCorrectionCard = ({form, type, row, onToggle}) => {
  const actionLabel = row.values ? 'Reset' : 'Change';
  const footer = (
    <Column gap="md">
      {row.values && <CorrectionFields key={row.index} form={form} row={row} />}
      <Row>
        <Text variant={row.values ? 'bodyStrong' : 'meta'} isFlexible>
          {describeResult(row)}
        </Text>
        <Button
          variant="link"
          icon={row.values ? 'undo' : 'pencil-outline'}
          label={actionLabel}
          aria-label={`${actionLabel} ${describeLineTime(row.line)}`}
          onPress={onToggle}
        />
      </Row>
    </Column>
  );
  return (
    <Card footer={footer}>
      <InvoiceLineRow line={row.line} type={type} />
    </Card>
  );
};

export default LineCorrectionCard;
