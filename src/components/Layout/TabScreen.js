import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import IconButton from '~components/Common/IconButton';
import Logo from '~components/Common/Logo';
import Row from '~components/Common/Row';
import {useUser} from '~context/SessionContext';
import {colors} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import NotificationBell from './NotificationBell';
import ScreenFrame from './ScreenFrame';
import ScreenTitle from './ScreenTitle';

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
  const bell = useUser().hasMembership && <NotificationBell />;
  const header = useIsWide() ? (
    <Row gap="lg">
      <ScreenTitle title={title} subtitle={subtitle} style={styles.wideTitle} />
      <Row gap="lg" isFlexible>
        {toolbar}
      </Row>
      {bell}
      {action && <Button icon="plus" isCompact {...action} />}
    </Row>
  ) : (
    <Column gap="sm">
      <Row justify="space-between">
        <Logo />
        {bell}
      </Row>
      <Row>
        <ScreenTitle title={title} subtitle={subtitle} isFlexible />
        {action && <IconButton icon="plus" style={styles.action} {...action} />}
      </Row>
    </Column>
  );
  return (
    <ScreenFrame header={header} width={width}>
      {children}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  wideTitle: {flexShrink: 1},
  action: {backgroundColor: colors.accent},
});

export default TabScreen;
