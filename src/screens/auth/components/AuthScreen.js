import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import FocusScope from '~components/Common/FocusScope';
import IconButton from '~components/Common/IconButton';
import Logo from '~components/Common/Logo';
import Row from '~components/Common/Row';
import ScrollArea from '~components/Common/ScrollArea';
import Text from '~components/Common/Text';
import ConnectionNotice from '~components/Layout/ConnectionNotice';
import {colors, radii, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import BrandPanel from './BrandPanel';

/**
 * The frame of the screens before sign-in.
 *
 * Props: title, subtitle, onBack (without it, a phone shows BrandPanel in place of the header).
 */
const AuthScreen = ({title, subtitle, onBack, children}) => {
  const isWide = useIsWide();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      {isWide && <BrandPanel />}
      <FocusScope>
        <KeyboardAvoidingView behavior="padding" style={styles.main}>
          <View style={[!isWide && styles.statusBar, {height: top}]} />
          {!isWide && onBack && (
            <Row style={styles.header}>
              <IconButton
                icon="arrow-left"
                label="Back"
                color="textOnPrimary"
                onPress={onBack}
              />
              <Logo />
            </Row>
          )}
          <ScrollArea
            contentContainerStyle={isWide && styles.centered}
            contentStyle={{paddingBottom: bottom}}>
            {!isWide && !onBack && <BrandPanel />}
            <Column gap="lg" style={styles.form}>
              {isWide && onBack && (
                <Row>
                  <Button
                    variant="link"
                    icon="arrow-left"
                    label="Back"
                    onPress={onBack}
                  />
                </Row>
              )}
              <Column gap="xs">
                <Text variant="title" role="heading" aria-level={1}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text color="textSecondary">{subtitle}</Text>
                ) : null}
              </Column>
              <ConnectionNotice />
              {children}
            </Column>
          </ScrollArea>
        </KeyboardAvoidingView>
      </FocusScope>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
  main: {flex: 1},
  statusBar: {backgroundColor: colors.primary},
  header: {
    padding: spacing.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
  },
  centered: {flexGrow: 1, justifyContent: 'center'},
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 468,
    padding: spacing.xxl,
  },
});

export default AuthScreen;
