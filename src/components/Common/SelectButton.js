import {StyleSheet} from 'react-native';
import {radii, spacing} from '~theme';
import Icon from './Icon';
import InputFrame from './InputFrame';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Looks like an input and opens a picker. Screen readers get "<label>: <text>".
 *
 * Props: label, text (the current value), placeholder, icon, hasError, onPress.
 */
const SelectButton = ({
  label,
  text,
  placeholder = 'Choose',
  icon,
  hasError,
  ...props
}) => (
  <Touchable
    aria-label={`${label}: ${text || placeholder}`}
    style={styles.button}
    {...props}>
    <InputFrame icon={icon} hasError={hasError} isDisabled={props.disabled}>
      <Text
        isFlexible
        numberOfLines={2}
        color={text ? 'textPrimary' : 'textSecondary'}
        style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name="chevron-down" />
    </InputFrame>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {borderRadius: radii.control},
  text: {marginVertical: spacing.xs},
});

export default SelectButton;
