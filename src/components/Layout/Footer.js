import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Column from '~components/Common/Column';
import {colors, spacing} from '~theme';
import {useContentStyle} from './useContentStyle';

/** The fixed bar below a screen's content, for its summary and main buttons. */
const Footer = ({children}) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, {paddingBottom: Math.max(bottom, spacing.lg)}]}>
      <Column gap="sm" style={useContentStyle()}>
        {children}
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default Footer;
