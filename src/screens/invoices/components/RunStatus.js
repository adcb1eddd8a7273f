import Card from '~components/Common/Card';
import Notice from '~components/Common/Notice';
import ProgressBar from '~components/Common/ProgressBar';
import Text from '~components/Common/Text';
import {formatCount} from '~domain/text';

/**
 * The progress of a run, or how it ended.
 *
 * Props:
 * - progress: `{issuedCount, heldCount, draftCount}` while a run is going
 * - result: `{issuedCount, heldCount}` of a run that finished while this screen was open
 * - isInterrupted: the latest run stopped before its end
 */
const RunStatus = ({progress, result, isInterrupted}) => {
  if (progress) {
    const processedCount = progress.issuedCount + progress.heldCount;
    const draftCount = Math.max(progress.draftCount, processedCount);
    return (
      <Card>
        <Text variant="cardTitle">Issuing invoices…</Text>
        <ProgressBar
          label="Invoice run"
          value={processedCount}
          max={draftCount}
        />
        <Text variant="meta">
          {processedCount} of {draftCount} done. The run goes on if you leave
          this screen.
        </Text>
      </Card>
    );
  }
  if (isInterrupted) {
    return (
      <Notice
        tone="warning"
        icon="alert-outline"
        title="The last run was interrupted"
        message="Nothing is lost or billed twice. Run invoicing again to issue the rest."
      />
    );
  }
  return result ? (
    <Notice
      tone="success"
      icon="check-circle-outline"
      title={`${formatCount(result.issuedCount, 'invoice')} issued`}
      message={
        result.heldCount > 0
          ? `${formatCount(result.heldCount, 'invoice stays', 'invoices stay')} on hold.`
          : 'Nothing was held.'
      }
    />
  ) : null;
};

export default RunStatus;
