import Notice from '~components/Common/Notice';
import {getServiceNoun} from '~components/Service/getServiceNoun';
import {useUser} from '~context/SessionContext';
import {statusTones} from '~theme';

const TIMESHEET_ICONS = {
  submitted: 'clock-outline',
  approved: 'check-circle-outline',
  rejected: 'alert-circle-outline',
};

/**
 * Why a service was cancelled, or the state of its timesheet. It renders nothing without either.
 *
 * Props: service.
 */
const OutcomeNotice = ({service}) => {
  const noun = getServiceNoun(useUser());
  const {status, cancelReason, timesheet} = service;
  if (status === 'cancelled') {
    const lines = [
      cancelReason && `“${cancelReason}”`,
      timesheet &&
        `The ${timesheet.hours} submitted hours are rejected. The agency can restore this ${noun}.`,
    ];
    return (
      <Notice
        tone="danger"
        icon="close-circle-outline"
        title={`This ${noun} was cancelled`}
        message={lines.filter(Boolean).join('\n')}
      />
    );
  }
  return (
    timesheet && (
      <Notice
        tone={statusTones[timesheet.status]}
        icon={TIMESHEET_ICONS[timesheet.status]}
        title={`${timesheet.hours} hours ${timesheet.status}`}
        message={
          timesheet.status === 'submitted'
            ? 'Waiting for approval.'
            : timesheet.rejectReason && `“${timesheet.rejectReason}”`
        }
      />
    )
  );
};

export default OutcomeNotice;
