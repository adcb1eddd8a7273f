import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import Row from '~components/Common/Row';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useBadgeCounts} from '~hooks/useBadgeCounts';

/** Leads a home care client to the hours that await their approval. Renders nothing without any. */
const ApprovalNotice = () => {
  const openTab = useOpenTab();
  const {approvalCount} = useBadgeCounts();
  return (
    approvalCount > 0 && (
      <Notice
        icon="clock-check-outline"
        title="Hours are waiting for you"
        message="Your carer filled in the hours worked. Please check that they are right.">
        <Row>
          <Button
            isCompact
            variant="secondary"
            label="Check the hours"
            onPress={() => openTab('Planning', {view: 'approvals'})}
          />
        </Row>
      </Notice>
    )
  );
};

export default ApprovalNotice;
