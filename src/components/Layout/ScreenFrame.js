import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import FocusScope from '~components/Common/FocusScope';
import {colors, radii, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import {ContentWidthContext, useContentStyle} from './useContentStyle';

const HeaderBar = ({children}) => {
  const {top} = useSafeAreaInsets();
  return (
    <View
      style={[
        useIsWide() ? styles.wideHeader : styles.header,
        {paddingTop: top + spacing.lg},
      ]}>
      <View style={useContentStyle()}>{children}</View>
    </View>
  );
};

/**
 * The page that Screen and TabScreen share: a header above content that stays clear of the keyboard.
 *
 * Props: header, width (key of `contentWidths`).
 */
const ScreenFrame = ({header, width, children}) => (
  <ContentWidthContext value={width}>
    <FocusScope>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <HeaderBar>{header}</HeaderBar>
        {children}
      </KeyboardAvoidingView>
    </FocusScope>
  </ContentWidthContext>
);

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.background},
  header: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
  },
  wideHeader: {marginTop: spacing.xs, paddingBottom: spacing.xs},
});

export default ScreenFrame;
