import {StyleSheet} from 'react-native';
import IconButton from '~components/Common/IconButton';
import InputFrame from '~components/Common/InputFrame';
import Text from '~components/Common/Text';
import Field from '~components/Form/Field';
import {LIMITS} from '~domain/constants';

/**
 * A stepper for the number of workers per date.
 *
 * Props: form, label, style.
 */
const WorkerCountField = props => (
  <Field name="workerCount" {...props}>
    {({value, onChange, hasError}) => (
      <InputFrame hasError={hasError} style={styles.frame}>
        <IconButton
          icon="minus"
          label="Fewer workers"
          isDisabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Text
          variant="cardTitle"
          role="status"
          aria-label={`${props.label}: ${value}`}
          isFlexible
          isCentered>
          {value}
        </Text>
        <IconButton
          icon="plus"
          label="More workers"
          isDisabled={value >= LIMITS.workerCount}
          onPress={() => onChange(value + 1)}
        />
      </InputFrame>
    )}
  </Field>
);

const styles = StyleSheet.create({frame: {gap: 0, paddingHorizontal: 0}});

export default WorkerCountField;
