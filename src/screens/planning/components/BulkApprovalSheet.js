import ConfirmSheet from '~components/Common/ConfirmSheet';
import Notice from '~components/Common/Notice';
import {useToast} from '~context/ToastContext';
import {formatMoney, sumDecimals} from '~domain/money';
import {formatCount} from '~domain/text';
import {useApproveTimesheets} from '~hooks/useTimesheets';

function describeResult({approvedCount, skippedIds}) {
  const message = `${formatCount(approvedCount, 'timesheet')} approved.`;
  return skippedIds.length === 0
    ? {message}
    : {
        tone: 'info',
        message: `${message} Skipped ${skippedIds.length} that had just changed.`,
      };
}

/**
 * Confirms the approval of several timesheets, naming their hours and amount.
 *
 * Props: timesheets, hasMore (others are waiting beyond these), onClose.
 */
const BulkApprovalSheet = ({timesheets, hasMore, onClose}) => {
  const approval = useApproveTimesheets();
  const showToast = useToast();
  const hours = sumDecimals(timesheets.map(timesheet => timesheet.hours));
  const amount = sumDecimals(timesheets.map(timesheet => timesheet.amount));
  const onSuccess = result => {
    onClose();
    showToast(describeResult(result));
  };
  return (
    <ConfirmSheet
      title={`Approve ${formatCount(timesheets.length, 'timesheet')}?`}
      message={`${hours} hours that match the plan will be invoiced, for ${formatMoney(amount)} before VAT. Flagged hours stay in the list.`}
      confirmLabel="Approve all"
      isPending={approval.isPending}
      onConfirm={() => approval.submit(timesheets, {onSuccess})}
      onClose={onClose}>
      {hasMore && (
        <Notice message="More timesheets are waiting. You can approve those next." />
      )}
    </ConfirmSheet>
  );
};

export default BulkApprovalSheet;
