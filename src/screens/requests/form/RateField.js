import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import TextField from '~components/Form/TextField';
import {formatMoney} from '~domain/money';
import {usePreview} from './PreviewContext';

const RATE_OWNERS = {
  agency: 'The agency',
  provider: 'The provider',
  request: 'This request',
};

/**
 * The resolved rate with its source, or an input once it is overridden or none resolves; and the agency's fee.
 *
 * Props: form (useRequestForm), whose `rate` is null unless it is overridden.
 */
const RateField = ({form}) => {
  const {preview} = usePreview();
  const rate = useWatch({control: form.control, name: 'rate'});
  const isRequired = preview?.rate === null;
  return (
    <Column>
      {rate !== null || isRequired ? (
        <TextField
          form={form}
          name="rate"
          type="decimal"
          label="Hourly rate"
          icon="currency-eur"
          autoFocus={rate === ''}
          placeholder={preview?.rate ?? undefined}
          hint={
            isRequired
              ? 'No rate has been set for this yet, so enter one.'
              : 'Applies to this request only.'
          }
          trailing={
            !isRequired && (
              <Button
                variant="link"
                label="Reset"
                aria-label="Reset rate"
                onPress={() => form.applyValues({rate: null})}
              />
            )
          }
        />
      ) : (
        <Row>
          {preview ? (
            <Row isFlexible isWrapping align="baseline" style={styles.rate}>
              <Text variant="cardTitle">{`${formatMoney(preview.rate)} an hour`}</Text>
              <Text variant="meta">{`${preview.rateUnitName ?? RATE_OWNERS[preview.rateSource]}’s rate`}</Text>
            </Row>
          ) : (
            <Text color="textSecondary" isFlexible>
              The standard hourly rate applies
            </Text>
          )}
          <Button
            variant="link"
            label="Change"
            aria-label="Change rate"
            onPress={() => form.applyValues({rate: ''})}
          />
        </Row>
      )}
      {Number(preview?.feePerHour) > 0 && (
        <Text variant="meta">{`The agency adds a fee of ${formatMoney(preview.feePerHour)} an hour.`}</Text>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({rate: {rowGap: 0}});

export default RateField;
