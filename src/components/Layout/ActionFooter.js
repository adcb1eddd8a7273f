import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import OfflineHint from '~components/Common/OfflineHint';
import {useIsWide} from '~utils/useIsWide';
import Footer from './Footer';

/** A Footer with one main action that needs a connection. Takes the props of Button. */
const ActionFooter = props => (
  <Footer>
    <OfflineHint />
    <Button
      requiresConnection
      style={useIsWide() && styles.wideButton}
      {...props}
    />
  </Footer>
);

const styles = StyleSheet.create({
  wideButton: {alignSelf: 'flex-end', minWidth: 240},
});

export default ActionFooter;
