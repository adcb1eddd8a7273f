import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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
const ScreenFrame = ({header, width, children}) => {
  // A browser keeps an inactive tab behind the active one, where the Tab key would reach it.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <ContentWidthContext value={width}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.page, isHidden && styles.hidden]}>
        <HeaderBar>{header}</HeaderBar>
        {children}
      </KeyboardAvoidingView>
    </ContentWidthContext>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.background},
  hidden: {visibility: 'hidden'},
  header: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
  },
  wideHeader: {marginTop: spacing.xs, paddingBottom: spacing.xs},
});

export default ScreenFrame;
