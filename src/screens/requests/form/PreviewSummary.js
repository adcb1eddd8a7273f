import {useWatch} from 'react-hook-form';
import Column from '~components/Common/Column';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useUser} from '~context/SessionContext';
import {formatDate} from '~domain/dates';
import {formatMoney} from '~domain/money';
import {formatCount} from '~domain/text';
import {tones} from '~theme';
import {joinParts} from '~utils/format';
import {formatServiceCount} from '../describeRequest';
import {usePreview} from './PreviewContext';

/** Returns "14 nurses free". A qualification that an agency added may have no regular plural. */
function formatCandidateCount(count, qualification) {
  const noun =
    /(?:nurse|worker|assistant)$/i.exec(qualification)?.[0] ?? 'provider';
  return count > 0
    ? `${formatCount(count, noun.toLowerCase())} free`
    : 'Nobody is free';
}

function describeOffer(providerName, [busyDate, ...otherBusyDates]) {
  const otherDates =
    otherBusyDates.length > 0
      ? ` and ${formatCount(otherBusyDates.length, 'more date')}`
      : '';
  const conflict = busyDate
    ? `, but already works on ${formatDate(busyDate)}${otherDates}`
    : '';
  return `${providerName || 'Your provider'} is asked first${conflict}.`;
}

/**
 * The footer's count of services, their cost and the free providers; or why there is no preview.
 *
 * Props: form (useRequestForm).
 */
const PreviewSummary = ({form}) => {
  const {preview, error} = usePreview();
  const {role} = useUser();
  const [qualification, providerName] = useWatch({
    control: form.control,
    name: ['qualification', 'preferredProviderName'],
  });
  if (!preview) {
    return (
      <Text
        variant="control"
        role="status"
        color={error ? tones.warning.text : 'textSecondary'}>
        {error?.isRetryable
          ? 'The cost cannot be shown right now.'
          : (error?.message ?? 'The cost appears as you fill in the request.')}
      </Text>
    );
  }
  const {
    serviceCount,
    estimatedTotal,
    estimatedFee,
    candidateCount,
    busyDates,
  } = preview;
  return (
    <Column role="status">
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="cardTitle">
          {joinParts(
            formatServiceCount(serviceCount, role),
            estimatedTotal && formatMoney(estimatedTotal),
          )}
        </Text>
        <Pill
          tone={candidateCount > 0 ? 'success' : 'warning'}
          label={formatCandidateCount(candidateCount, qualification)}
        />
      </Row>
      {Number(estimatedFee) > 0 && (
        <Text variant="meta">{`Plus ${formatMoney(estimatedFee)} agency fee, and any VAT.`}</Text>
      )}
      {providerName !== null && (
        <Text
          variant="meta"
          color={busyDates.length > 0 ? tones.warning.text : undefined}>
          {describeOffer(providerName, busyDates)}
        </Text>
      )}
    </Column>
  );
};

export default PreviewSummary;
