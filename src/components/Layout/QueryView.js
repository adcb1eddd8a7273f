import EmptyState from '~components/Common/EmptyState';
import Skeleton from '~components/Common/Skeleton';
import {useIsOnline} from '~context/ConnectionContext';
import ConnectionNotice from './ConnectionNotice';

const isUnreadable = error => error?.status === 403 || error?.status === 404;

/** Returns the data of `query`, or undefined once the server has answered that the user may no longer read it. */
export function getReadableData({data, error}) {
  return isUnreadable(error) ? undefined : data;
}

/**
 * Shows the loading, error and offline states of a query, and then its data.
 *
 * Props:
 * - query
 * - children: `data => element`
 * - hasNotice: false for a second query on a screen that already shows the ConnectionNotice
 */
const QueryView = ({query, hasNotice = true, children}) => {
  const isOnline = useIsOnline();
  const data = getReadableData(query);
  if (data !== undefined) {
    return (
      <>
        {hasNotice && <ConnectionNotice query={query} />}
        {children(data)}
      </>
    );
  }
  if (!query.isError) {
    return <Skeleton rowCount={hasNotice ? 3 : 1} />;
  }
  if (isUnreadable(query.error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="This is not available"
        message={query.error.message}
      />
    );
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'wifi-off'}
      tone="warning"
      title={isOnline ? 'This could not be loaded' : 'You are offline.'}
      message={
        isOnline
          ? query.error.message
          : 'This is not stored on your device yet. It loads when you are back online.'
      }
      action={{
        label: 'Retry',
        variant: 'secondary',
        onPress: () => query.refetch(),
      }}
    />
  );
};

export default QueryView;
