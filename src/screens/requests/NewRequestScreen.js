import AccountStatusView from '~components/Account/AccountStatusView';
import EmptyState from '~components/Common/EmptyState';
import Content from '~components/Layout/Content';
import Screen from '~components/Layout/Screen';
import {useUser} from '~context/SessionContext';
import {useAgency} from '~hooks/useAgency';
import {useRecentRequests, useRequest} from '~hooks/useRequests';
import {useUnits} from '~hooks/useUnits';
import AddressRedirect from './form/AddressRedirect';
import RequestForm from './form/RequestForm';

const TITLE = 'New request';

/** Loads what the form's initial values depend on. Props: params. */
const FormLoader = ({params}) => {
  const isClient = useUser().role === 'client';
  const agencyQuery = useAgency();
  const unitQuery = useUnits({}, {enabled: !isClient});
  const recentQuery = useRecentRequests();
  const sourceQuery = useRequest(params.copyRequestId);
  const pendingQuery = [
    agencyQuery,
    !isClient && unitQuery,
    recentQuery,
    params.copyRequestId && sourceQuery,
  ].find(query => query && !query.data);
  const units = unitQuery.data?.items ?? [];
  if (pendingQuery) {
    return (
      <Screen title={TITLE}>
        <Content query={pendingQuery} />
      </Screen>
    );
  }
  return (
    <RequestForm
      title={TITLE}
      params={params}
      units={units}
      qualifications={agencyQuery.data.qualifications}
      recentRequests={recentQuery.data.items}
      sourceRequest={sourceQuery.data}
    />
  );
};

/** Returns what replaces the form while `user` cannot request, or null. */
function renderPrecondition({status, role, clientProfile, scopes}) {
  if (status !== 'active') {
    return <AccountStatusView />;
  }
  if (role === 'client' && !clientProfile.homeAddress) {
    return <AddressRedirect />;
  }
  if (role === 'planner' && scopes.length === 0) {
    return (
      <Content>
        <EmptyState
          icon="office-building-outline"
          title="No locations or departments yet"
          message="Ask your institution’s admin to assign some to you. You can then request for them."
        />
      </Content>
    );
  }
  return null;
}

/** Requests services for a unit or a client. Optional params: unitId, clientId, date, copyRequestId. */
const NewRequestScreen = ({route: {params = {}}}) => {
  const precondition = renderPrecondition(useUser());
  return precondition ? (
    <Screen title={TITLE}>{precondition}</Screen>
  ) : (
    <FormLoader params={params} />
  );
};

export default NewRequestScreen;
