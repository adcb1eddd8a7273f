import {useNavigation, useRoute} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import DeferredContent from '~components/Common/DeferredContent';
import IconButton from '~components/Common/IconButton';
import Logo from '~components/Common/Logo';
import Row from '~components/Common/Row';
import {useUser} from '~context/SessionContext';
import {colors, TOUCH_TARGET} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import NotificationBell from './NotificationBell';
import ScreenFrame from './ScreenFrame';
import ScreenTitle from './ScreenTitle';

/** Only a plus is recognisable without its label. */
const PhoneAction = ({icon, ...props}) =>
  icon ? (
    <Button isCompact {...props} />
  ) : (
    <IconButton icon="plus" style={styles.action} {...props} />
  );

/**
 * The screen of a tab, with the logo and the bell.
 *
 * Props:
 * - title, subtitle, width (form, list or full)
 * - action: `{label, icon, onPress}` of the orange button; the icon defaults to a plus
 * - toolbar: controls beside the title, shown on a wide screen only
 */
const TabScreen = ({
  title,
  subtitle,
  action,
  toolbar,
  width = 'full',
  children,
}) => {
  const isInitialTab =
    useNavigation().getState().history[0].key === useRoute().key;
  const bell = useUser().hasMembership && <NotificationBell />;
  const header = useIsWide() ? (
    <Row gap="lg" style={styles.titleRow}>
      <ScreenTitle title={title} subtitle={subtitle} style={styles.wideTitle} />
      <Row gap="lg" isFlexible>
        {toolbar}
      </Row>
      {bell}
      {action && <Button icon="plus" isCompact {...action} />}
    </Row>
  ) : (
    <Column gap="sm">
      <Row justify="space-between" style={styles.logoRow}>
        <Logo />
        {bell}
      </Row>
      <Row style={styles.titleRow}>
        <ScreenTitle title={title} subtitle={subtitle} isFlexible />
        {action && <PhoneAction {...action} />}
      </Row>
    </Column>
  );
  return (
    <ScreenFrame header={header} width={width}>
      <DeferredContent isImmediate={isInitialTab}>{children}</DeferredContent>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  logoRow: {minHeight: TOUCH_TARGET},
  titleRow: {minHeight: 46},
  wideTitle: {flexShrink: 1},
  action: {backgroundColor: colors.accent},
});

export default TabScreen;
