import Notice from '~components/Common/Notice';
import {useUser} from '~context/SessionContext';
import {useAgency} from '~hooks/useAgency';

/** Explains what a blocked account, a planner without scope or an unverified institution cannot do. Renders nothing for others. */
const AccountNotice = () => {
  const {role, scopes, status, institutionStatus, institutionName, agencyName} =
    useUser();
  const phone = useAgency().data?.phone;
  if (status === 'blocked') {
    return (
      <Notice
        tone="danger"
        icon="lock-outline"
        title={`${institutionName ?? 'Your account'} is blocked.`}
        message={`You cannot make or change requests. You can still approve hours and read invoices. Contact ${agencyName}${phone ? ` on ${phone}` : ''}.`}
      />
    );
  }
  if (role === 'planner' && scopes.length === 0) {
    return (
      <Notice
        tone="warning"
        icon="map-marker-question-outline"
        title="Nothing is assigned to you yet"
        message="Ask your institution’s admin to assign you a location or department. Its requests then appear here."
      />
    );
  }
  return (
    institutionStatus === 'pending' && (
      <Notice
        tone="warning"
        icon="shield-alert-outline"
        title="Not yet verified"
        message={`You can already request services. Once ${agencyName} has verified your institution, you can also choose a preferred provider.`}
      />
    )
  );
};

export default AccountNotice;
