import {useState} from 'react';
import {Modal, StatusBar, StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyState from '~components/Common/EmptyState';
import IconButton from '~components/Common/IconButton';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {colors, spacing} from '~theme';

/**
 * Shows a stored PDF on the whole screen. It opens local files only, because
 * the library's own downloads trust every certificate by default.
 *
 * Props: file, onClose.
 */
const PdfViewer = ({file, onClose}) => {
  const {top} = useSafeAreaInsets();
  const [hasError, setHasError] = useState(false);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <Row style={[styles.header, {paddingTop: top + spacing.sm}]}>
        <IconButton
          icon="close"
          label="Close"
          color="textOnPrimary"
          onPress={onClose}
        />
        <Text variant="section" color="textOnPrimary" role="heading" isFlexible>
          {file.name}
        </Text>
      </Row>
      {hasError ? (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title="This PDF could not be shown"
          message="Go back and use Share to open it in another app."
          action={{label: 'Go back', onPress: onClose}}
        />
      ) : (
        <Pdf
          source={{uri: `file://${file.path}`}}
          trustAllCerts={false}
          style={styles.pages}
          onError={() => setHasError(true)}
        />
      )}
    </Modal>
  );
};

const styles = StyleSheet.create({
  header: {padding: spacing.sm, backgroundColor: colors.primary},
  pages: {flex: 1, backgroundColor: colors.surfaceMuted},
});

export default PdfViewer;
