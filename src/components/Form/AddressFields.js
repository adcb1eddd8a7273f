import {StyleSheet} from 'react-native';
import Row from '~components/Common/Row';
import TextField from './TextField';

/**
 * Street and number, `postalCode` and `city`.
 *
 * Props: form, prefix (of the value names, such as "clientProfile."), streetName, streetLabel.
 */
const AddressFields = ({
  form,
  prefix = '',
  streetName = 'address',
  streetLabel = 'Street and number',
}) => (
  <>
    <TextField
      form={form}
      name={prefix + streetName}
      label={streetLabel}
      autoCapitalize="words"
    />
    <Row gap="md" align="flex-start">
      <TextField
        form={form}
        name={`${prefix}postalCode`}
        label="Postal code"
        type="code"
        style={styles.postalCode}
      />
      <TextField
        form={form}
        name={`${prefix}city`}
        label="City"
        autoCapitalize="words"
        style={styles.city}
      />
    </Row>
  </>
);

const styles = StyleSheet.create({postalCode: {flex: 2}, city: {flex: 3}});

export default AddressFields;
