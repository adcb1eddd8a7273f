import {useLiveUpdates} from '~hooks/useLiveUpdates';
import {useOfflineCache} from '~hooks/useOfflineCache';

/** Keeps a signed-in user's data current. It renders nothing, and needs the navigation container to open notifications. */
const BackgroundSync = () => {
  useLiveUpdates();
  useOfflineCache();
  return null;
};

export default BackgroundSync;
