import {useIsOnline} from '~context/ConnectionContext';
import Text from './Text';

/** Explains a Button with `requiresConnection` while that is disabled. Takes the props of Text. */
const OfflineHint = props =>
  useIsOnline() ? null : (
    <Text variant="meta" isCentered {...props}>
      Available when online
    </Text>
  );

export default OfflineHint;
