import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chip from '~components/Common/Chip';
import ChipRow from '~components/Common/ChipRow';
import OptionSheet from '~components/Common/OptionSheet';
import Row from '~components/Common/Row';
import PagedList from '~components/Layout/PagedList';
import InstitutionChecklist from '~components/Unit/InstitutionChecklist';
import {useUser} from '~context/SessionContext';
import {REQUEST_STATUSES} from '~domain/schemas/requests';
import {DEFAULT_REQUEST_FILTER, useRequests} from '~hooks/useRequests';
import {colors} from '~theme';
import {capitalizeText} from '~utils/format';
import {useIsWide} from '~utils/useIsWide';
import AccountNotice from './AccountNotice';
import ApprovalNotice from './ApprovalNotice';
import RequestCard from './RequestCard';
import UpcomingVisits from './UpcomingVisits';

const OWNER_TITLE = 'Whose requests';
const OWNER_OPTIONS = [
  {
    value: false,
    label: 'Team',
    description: 'Yours and those of your colleagues',
    icon: 'account-multiple-outline',
  },
  {
    value: true,
    label: 'Mine',
    description: 'Those that you sent or took over',
    icon: 'account-outline',
  },
];

const EMPTY_MESSAGES = {
  open: 'Requests that still need someone appear here.',
  offered: 'Requests that wait for one person’s answer appear here.',
  assigned: 'Requests appear here once everyone has been found.',
  completed: 'Requests appear here once their hours are approved.',
  unfilled: 'Requests that ended before anyone was found appear here.',
  cancelled: 'Requests that were cancelled in full appear here.',
};

/**
 * The body of the Requests tab.
 *
 * Props: filter (`{status, mine}`), onFilterChange(changes), action (the button of an empty list).
 */
const RequestList = ({filter, onFilterChange, action}) => {
  const navigation = useNavigation();
  const isClient = useUser().role === 'client';
  const isWide = useIsWide();
  const [isPickingOwner, setIsPickingOwner] = useState(false);
  const owner = OWNER_OPTIONS[filter.mine ? 1 : 0];
  const query = useRequests(filter);
  // Keeps the counts on the chips while another status loads.
  const defaultQuery = useRequests({
    ...DEFAULT_REQUEST_FILTER,
    mine: filter.mine,
  });
  const counts = (query.data ?? defaultQuery.data)?.counts;
  const statuses = REQUEST_STATUSES.filter(
    status =>
      status !== 'unfilled' || status === filter.status || counts?.unfilled,
  );

  const header = (
    <>
      <AccountNotice />
      {isClient && <ApprovalNotice />}
      {isClient ? <UpcomingVisits /> : <InstitutionChecklist />}
      <ChipRow align="flex-start">
        {!isClient && (
          <>
            <Chip
              label={owner.label}
              aria-label={`${OWNER_TITLE}: ${owner.label}`}
              isSelected={owner.value}
              hasChevron
              onPress={() => setIsPickingOwner(true)}
            />
            <View style={styles.separator} />
          </>
        )}
        <Row
          role="tablist"
          aria-label="Status"
          isWrapping={isWide}
          isFlexible={isWide}>
          {statuses.map(status => (
            <Chip
              key={status}
              role="tab"
              label={capitalizeText(status)}
              count={counts?.[status]}
              isSelected={status === filter.status}
              onPress={() => onFilterChange({status})}
            />
          ))}
        </Row>
      </ChipRow>
    </>
  );

  return (
    <>
      <PagedList
        query={query}
        header={header}
        wideColumnCount={2}
        renderItem={request => (
          <RequestCard
            request={request}
            onPress={() =>
              navigation.navigate('RequestDetail', {id: request.id})
            }
          />
        )}
        empty={{
          icon: 'clipboard-text-outline',
          title: `No ${filter.status} requests`,
          message: EMPTY_MESSAGES[filter.status],
          action: action && {
            label: isClient ? 'Ask for care' : 'Request a service',
            onPress: action.onPress,
          },
        }}
      />
      {isPickingOwner && (
        <OptionSheet
          title={OWNER_TITLE}
          options={OWNER_OPTIONS}
          value={owner.value}
          onChange={mine => onFilterChange({mine})}
          onClose={() => setIsPickingOwner(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  separator: {
    width: 1,
    height: 24,
    marginTop: 10,
    backgroundColor: colors.border,
  },
});

export default RequestList;
