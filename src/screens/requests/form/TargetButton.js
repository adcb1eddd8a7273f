import {StyleSheet} from 'react-native';
import Icon from '~components/Common/Icon';
import InputFrame from '~components/Common/InputFrame';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {radii, spacing} from '~theme';

/**
 * Shows the chosen unit or client and opens its picker. Unlike a SelectButton it never
 * truncates, because the name that matters comes after those of its parents.
 *
 * Props: name, parentNames (falsy entries are skipped), placeholder, hasError, onPress.
 */
const TargetButton = ({
  name,
  parentNames = [],
  placeholder,
  hasError,
  onPress,
}) => {
  const prefix = name
    ? [...parentNames.filter(Boolean), ''].join(' › ')
    : placeholder;
  return (
    <Touchable
      aria-label={`Where: ${prefix}${name ?? ''}`}
      style={styles.button}
      onPress={onPress}>
      <InputFrame hasError={hasError} style={styles.frame}>
        <Text isFlexible color="textSecondary">
          {prefix}
          <Text variant="bodyStrong">{name}</Text>
        </Text>
        <Icon name="chevron-down" />
      </InputFrame>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {borderRadius: radii.control},
  frame: {paddingVertical: spacing.sm},
});

export default TargetButton;
