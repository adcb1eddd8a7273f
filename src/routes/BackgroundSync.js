import {useLiveUpdates} from '~hooks/useLiveUpdates';

/** Keeps a signed-in user's data current. It renders nothing, and needs the navigation container to open notifications. */
const BackgroundSync = () => {
  useLiveUpdates();
  return null;
};

export default BackgroundSync;
