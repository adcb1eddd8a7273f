import {useState} from 'react';
import Button from '~components/Common/Button';
import Section from '~components/Common/Section';
import ReasonSheet from '~components/Form/ReasonSheet';
import PagedList from '~components/Layout/PagedList';
import ApprovalCard from '~components/Timesheet/ApprovalCard';
import {LIMITS} from '~domain/constants';
import {
  APPROVAL_FILTER,
  useRejectTimesheet,
  useTimesheets,
} from '~hooks/useTimesheets';
import {joinParts} from '~utils/format';
import {useIsWide} from '~utils/useIsWide';
import BulkApprovalSheet from './BulkApprovalSheet';

/**
 * The submitted timesheets in the user's scope, oldest first.
 *
 * Props: header (shown above the list).
 */
const ApprovalsView = ({header}) => {
  const isWide = useIsWide();
  const query = useTimesheets(APPROVAL_FILTER);
  const rejection = useRejectTimesheet();
  const [timesheetToReject, setTimesheetToReject] = useState(null);
  // A snapshot, so that hours which arrive or change while the sheet is open are not approved unseen.
  const [batch, setBatch] = useState(null);
  const timesheets = query.data?.items ?? [];
  const unflagged = timesheets.filter(({flags}) => flags.length === 0);
  const flaggedCount = timesheets.length - unflagged.length;

  const bulkButton = unflagged.length > 0 && (
    <Button
      variant="secondary"
      icon="check-all"
      label="Approve all as planned"
      isCompact
      requiresConnection
      onPress={() => setBatch(unflagged.slice(0, LIMITS.maxPageSize))}
    />
  );
  const summary = timesheets.length > 0 && (
    <Section
      title="Hours to approve"
      description={joinParts(
        unflagged.length > 0 && `${unflagged.length} as planned`,
        flaggedCount > 0 && `${flaggedCount} to check`,
        query.hasNextPage && 'more follow below',
      )}
      action={isWide && bulkButton}>
      {!isWide && bulkButton}
    </Section>
  );

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            {summary}
          </>
        }
        wideColumnCount={2}
        renderItem={timesheet => (
          <ApprovalCard
            key={timesheet.id}
            timesheet={timesheet}
            onReject={setTimesheetToReject}
          />
        )}
        empty={{
          icon: 'clock-check-outline',
          tone: 'success',
          title: 'No hours to approve',
          message: 'Hours appear here when a care provider submits them.',
        }}
      />
      {batch && (
        <BulkApprovalSheet
          timesheets={batch}
          hasMore={query.hasNextPage || unflagged.length > batch.length}
          onClose={() => setBatch(null)}
        />
      )}
      {timesheetToReject && (
        <ReasonSheet
          title={`Reject ${timesheetToReject.hours} hours?`}
          message={`${timesheetToReject.service.providerName || 'The care provider'} sees your reason, and can correct the hours and submit them again.`}
          submitLabel="Reject hours"
          successMessage="Hours rejected."
          mutation={rejection}
          variables={timesheetToReject}
          onClose={() => setTimesheetToReject(null)}
        />
      )}
    </>
  );
};

export default ApprovalsView;
