import Button from '~components/Common/Button';
import OfflineHint from '~components/Common/OfflineHint';
import ConnectionNotice from '~components/Layout/ConnectionNotice';
import Content from '~components/Layout/Content';
import Footer from '~components/Layout/Footer';
import Screen from '~components/Layout/Screen';
import DiscardGuard from './DiscardGuard';

/**
 * A Screen with scrolling fields and a fixed submit button. Leaving it with unsaved values asks first.
 *
 * Props: form (useApiForm), submitLabel, submitVariant, summary (shown above the button), and those of Screen.
 */
const FormScreen = ({
  form,
  submitLabel = 'Save',
  submitVariant,
  summary,
  children,
  ...props
}) => (
  <Screen {...props}>
    <Content>
      <ConnectionNotice />
      {children}
    </Content>
    <Footer>
      {summary}
      <OfflineHint />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isLoading={form.isPending}
        requiresConnection
        onPress={form.submit}
      />
    </Footer>
    <DiscardGuard form={form} />
  </Screen>
);

export default FormScreen;
