import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import Column from './Column';
import {useFocusRecovery} from './FocusScope';
import IconButton from './IconButton';
import Row from './Row';
import ScrollArea from './ScrollArea';
import Text from './Text';
import ToastHost from './ToastHost';

/**
 * A bottom sheet; a centred dialog on a wide screen. It is open while it is mounted and its screen is showing.
 *
 * Props:
 * - title, onClose
 * - header, footer: stay fixed above and below the scrolling children
 * - isTall: a fixed height, so that a filtered list does not resize it
 * - isScrollable: false when the child scrolls itself, such as a PagedList; use with isTall
 */
const Sheet = ({
  title,
  onClose,
  header,
  footer,
  isTall,
  isScrollable = true,
  children,
}) => {
  const isWide = useIsWide();
  const {top, bottom} = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  useFocusRecovery();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          isWide && styles.wideBackdrop,
          {paddingTop: top},
        ]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.dialog,
            isTall && styles.tall,
            {paddingBottom: bottom},
          ]}>
          {!isWide && <View style={styles.handle} />}
          <Row style={styles.titleRow}>
            <Text variant="section" role="heading" aria-level={2} isFlexible>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={() => onClose()} />
          </Row>
          {header ? (
            <Column gap="sm" style={styles.header}>
              {header}
            </Column>
          ) : null}
          {isScrollable ? (
            <ScrollArea contentStyle={styles.content}>{children}</ScrollArea>
          ) : (
            children
          )}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  wideBackdrop: {alignItems: 'center', justifyContent: 'center'},
  sheet: {
    maxHeight: '90%',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {
    width: 520,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    boxShadow: shadows.overlay,
  },
  tall: {height: '78%'},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
  },
  titleRow: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  header: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  footer: {padding: spacing.lg, paddingTop: spacing.sm},
});

export default Sheet;
