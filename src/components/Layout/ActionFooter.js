import Button from '~components/Common/Button';
import OfflineHint from '~components/Common/OfflineHint';
import Footer from './Footer';

/** A Footer with one main action that needs a connection. Takes the props of Button. */
const ActionFooter = props => (
  <Footer>
    <OfflineHint />
    <Button requiresConnection {...props} />
  </Footer>
);

export default ActionFooter;
