import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, shadows, spacing, tones} from '~theme';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const TONE_ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'bell',
};

function renderToast({
  isVisible,
  props: {message, tone = 'success', action, hideToast},
}) {
  const runAction = () => {
    hideToast();
    action.onPress();
  };
  return (
    isVisible && (
      <Row
        role="alert"
        style={[styles.toast, {borderLeftColor: tones[tone].dot}]}>
        <Row gap="md" isFlexible style={styles.message}>
          <Icon name={TONE_ICONS[tone]} color={tones[tone].dot} />
          <Text variant="bodyMedium" isFlexible>
            {message}
          </Text>
        </Row>
        {action && (
          <Button variant="link" label={action.label} onPress={runAction} />
        )}
      </Row>
    )
  );
}

const TOAST_CONFIG = {message: renderToast};

/** Draws the toasts of useToast. A Modal covers the root's host, so each Sheet has its own. */
const ToastHost = () => {
  const {top} = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={top + spacing.sm}
      swipeable={false}
    />
  );
};

const styles = StyleSheet.create({
  // Taps pass through to the header below, except on the action.
  toast: {
    pointerEvents: 'box-none',
    width: '92%',
    maxWidth: 460,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 4,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  message: {pointerEvents: 'none', paddingVertical: spacing.sm},
});

export default ToastHost;
