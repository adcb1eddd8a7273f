import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useIsOnline} from '~context/ConnectionContext';
import {useToday, useUser} from '~context/SessionContext';
import {formatInstant, getClockTime} from '~domain/time';
import {tones} from '~theme';
import {getServerTime} from '~utils/clock';
import {formatDateTime} from '~utils/format';

const UpdateTime = ({deviceTime}) => {
  const today = useToday();
  const dateTime = formatInstant(getServerTime(deviceTime), useUser().timeZone);
  const label = dateTime.startsWith(today)
    ? getClockTime(dateTime)
    : formatDateTime(dateTime, today);
  return (
    <Text
      variant="meta"
      color={tones.warning.text}>{`Last updated ${label}`}</Text>
  );
};

/**
 * Shown while the device is offline, or when `query` has cached data and its refetch failed.
 *
 * Props: query (optional), which gives the "Last updated" time.
 */
const ConnectionNotice = ({query}) => {
  const isOnline = useIsOnline();
  if (isOnline && !query?.isError) {
    return null;
  }
  return (
    <Notice tone="warning" icon={isOnline ? 'cloud-alert-outline' : 'wifi-off'}>
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="bodyStrong" color={tones.warning.text}>
          {isOnline ? 'Could not refresh.' : 'You are offline.'}
        </Text>
        {query?.dataUpdatedAt > 0 && (
          <UpdateTime deviceTime={query.dataUpdatedAt} />
        )}
      </Row>
      {isOnline && (
        <Row>
          <Button
            variant="secondary"
            isCompact
            label="Refresh"
            isLoading={query.isFetching}
            onPress={() => query.refetch()}
          />
        </Row>
      )}
    </Notice>
  );
};

export default ConnectionNotice;
