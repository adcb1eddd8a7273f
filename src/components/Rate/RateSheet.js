import * as z from 'zod';
import Button from '~components/Common/Button';
import FormSheet from '~components/Form/FormSheet';
import TextField from '~components/Form/TextField';
import {allowBlank, rateSchema} from '~domain/schemas/fields';
import {useApiForm} from '~hooks/useApiForm';
import {useSetRate} from '~hooks/useRates';
import {formatRate} from '~utils/format';

const schema = z.object({rate: allowBlank(rateSchema)});

/**
 * Sets or removes the own rate of one qualification.
 *
 * Props: entry (an item of useRates), onClose.
 */
const RateSheet = ({entry, onClose}) => {
  const {level, unitId, qualification, inheritedRate, inheritedFrom} = entry;
  const form = useApiForm({
    schema,
    mutation: useSetRate(),
    defaultValues: {rate: entry.rate ?? ''},
    buildVariables: ({rate}) => ({level, unitId, qualification, rate}),
    successMessage: ({rate}) => (rate ? 'Rate saved.' : 'Rate removed.'),
    onSuccess: onClose,
  });

  const removeRate = () => {
    form.setValue('rate', '');
    form.submit();
  };

  return (
    <FormSheet
      form={form}
      title={qualification}
      message="A new rate applies to new requests. Services that are already requested keep theirs."
      onClose={onClose}>
      <TextField
        form={form}
        name="rate"
        label="Hourly rate"
        type="decimal"
        icon="currency-eur"
        autoFocus
        hint={
          inheritedFrom
            ? `If empty, the rate of ${inheritedFrom.name} applies: ${formatRate(inheritedRate)}.`
            : 'If empty, a rate is entered with each request.'
        }
      />
      {entry.rate ? (
        <Button
          variant="link"
          icon="undo"
          label="Remove this rate"
          requiresConnection
          onPress={removeRate}
        />
      ) : null}
    </FormSheet>
  );
};

export default RateSheet;
