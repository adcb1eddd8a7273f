import {useFieldArray, useWatch} from 'react-hook-form';
import Button from '~components/Common/Button';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import FormScreen from '~components/Form/FormScreen';
import {useUser} from '~context/SessionContext';
import {
  buildCorrection,
  getCorrectionValues,
  previewCorrection,
} from '~domain/corrections';
import {formatMoney, sumDecimals} from '~domain/money';
import {reissueFormSchema} from '~domain/schemas/invoices';
import {useApiForm} from '~hooks/useApiForm';
import {useReissueInvoice} from '~hooks/useInvoices';
import CorrectionHeading from './CorrectionHeading';
import LineCorrectionCard from './LineCorrectionCard';

/**
 * The second step of a correction: changed and excluded lines, and the new invoice.
 *
 * Props: invoice (credited), onFinish(id of the invoice to show).
 */
const ReissueStep = ({invoice, onFinish}) => {
  const {timeZone} = useUser();
  const findLine = ({timesheetId}) =>
    invoice.lines.find(line => line.timesheetId === timesheetId);
  const form = useApiForm({
    schema: reissueFormSchema,
    mutation: useReissueInvoice(),
    defaultValues: {lines: []},
    buildVariables: ({lines}) => ({
      id: invoice.id,
      lines: lines.map(values => buildCorrection(values, findLine(values))),
    }),
    successMessage: replacement =>
      `Corrected invoice ${replacement.number} issued.`,
    onSuccess: replacement => onFinish(replacement.id),
  });
  const {append, remove} = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const corrections = useWatch({control: form.control, name: 'lines'});
  const rows = invoice.lines.map(line => {
    const index = corrections.findIndex(
      ({timesheetId}) => timesheetId === line.timesheetId,
    );
    const values = corrections[index];
    return {
      line,
      index,
      values,
      preview: values ? previewCorrection(values, line, timeZone) : line,
    };
  });
  const amounts = rows.map(row => row.preview?.amount);
  const counterpart =
    invoice.type === 'provider_to_client'
      ? 'any fee invoice'
      : 'the provider’s invoice';

  const summary = (
    <Row>
      <Text variant="meta" isFlexible>
        New subtotal, was {formatMoney(invoice.subtotal)}
      </Text>
      <Text variant="section">
        {amounts.every(Boolean) ? formatMoney(sumDecimals(amounts)) : '–'}
      </Text>
    </Row>
  );
  return (
    <FormScreen
      form={form}
      title="Correct invoice"
      subtitle={invoice.number}
      submitLabel="Issue corrected invoice"
      summary={summary}>
      <CorrectionHeading
        step={2}
        title="Reissue"
        description={`The new invoice gets both parties’ current details. Changed hours also correct the timesheet and ${counterpart}.`}
      />
      {rows.map(row => (
        <LineCorrectionCard
          key={row.line.timesheetId}
          form={form}
          type={invoice.type}
          row={row}
          onToggle={() =>
            row.values
              ? remove(row.index)
              : append(getCorrectionValues(row.line), {shouldFocus: false})
          }
        />
      ))}
      <Button
        variant="link"
        label="Finish without reissuing"
        onPress={() => onFinish(invoice.id)}
      />
      <Text variant="meta" isCentered>
        These hours then stay unbilled, unless you reissue later.
      </Text>
    </FormScreen>
  );
};

export default ReissueStep;
