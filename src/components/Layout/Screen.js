import {StyleSheet} from 'react-native';
import IconButton from '~components/Common/IconButton';
import Row from '~components/Common/Row';
import {useGoBack} from '~hooks/useAppNavigation';
import {spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import ScreenFrame from './ScreenFrame';
import ScreenTitle from './ScreenTitle';

/**
 * A detail or form screen with a back arrow. Its children are a Content or PagedList, and optionally a Footer.
 *
 * Props: title, subtitle, headerRight (such as a Pill), width (form, list or full).
 */
const Screen = ({title, subtitle, headerRight, width = 'form', children}) => {
  const goBack = useGoBack();
  const color = useIsWide() ? 'textPrimary' : 'textOnPrimary';
  const header = (
    <Row>
      <IconButton
        icon="arrow-left"
        label="Back"
        color={color}
        style={styles.back}
        onPress={goBack}
      />
      <ScreenTitle title={title} subtitle={subtitle} isFlexible />
      {headerRight}
    </Row>
  );
  return (
    <ScreenFrame header={header} width={width}>
      {children}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({back: {marginLeft: -spacing.sm}});

export default Screen;
