import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import TabScreen from '~components/Layout/TabScreen';
import {useUser} from '~context/SessionContext';
import {useContactCounts, useContacts} from '~hooks/useContacts';
import {useDebouncedValue} from '~hooks/useDebouncedValue';
import {colors, contentWidths, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import ContactDetail from './components/ContactDetail';
import ContactFilters from './components/ContactFilters';
import ContactList from './components/ContactList';
import ContactTypeTabs from './components/ContactTypeTabs';
import {resolveContactType} from './contactLabels';

/** The agency's contacts. Params: type; contactId, which a wide screen shows beside the list. */
const CrmScreen = ({route, navigation}) => {
  const isWide = useIsWide();
  const {agencyName} = useUser();
  const type = resolveContactType(route.params?.type);
  const selectedId = isWide ? route.params?.contactId : undefined;
  const [searchText, setSearchText] = useState('');
  const [filtersByType, setFiltersByType] = useState({});
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const filter = {...filtersByType[type], type, search};
  const query = useContacts(filter);
  const {data: counts} = useContactCounts({
    search,
    qualification: filtersByType.provider?.qualification,
  });

  // The selection is stored once, so a reordered list does not replace the open contact.
  const firstId = query.data?.items[0]?.id;
  useEffect(() => {
    if (isWide && !selectedId && firstId) {
      navigation.setParams({contactId: firstId});
    }
  }, [firstId, isWide, navigation, selectedId]);

  const selectType = nextType =>
    navigation.setParams({type: nextType, contactId: undefined});
  const openContact = contact =>
    isWide
      ? navigation.setParams({type: contact.type, contactId: contact.id})
      : navigation.navigate('ContactDetail', {id: contact.id});
  const addContact = () => navigation.navigate('NewContact', {type});
  const clearFilters = () => {
    setSearchText('');
    setFiltersByType({});
  };

  const tabs = (
    <ContactTypeTabs
      value={type}
      counts={counts}
      onChange={selectType}
      style={isWide && styles.wideTabs}
    />
  );
  const filters = (
    <ContactFilters
      filter={filter}
      counts={counts?.[type]}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      onChange={changes =>
        setFiltersByType({...filtersByType, [type]: {...filter, ...changes}})
      }
    />
  );

  return (
    <TabScreen
      title="CRM"
      subtitle={!isWide && agencyName}
      toolbar={tabs}
      action={{label: 'Add contact', onPress: addContact}}>
      <Column isFlexible style={styles.body}>
        {isWide && <Column style={styles.filterBar}>{filters}</Column>}
        <Row isFlexible align="stretch" style={styles.panes}>
          <Column style={selectedId ? styles.listPane : styles.onlyPane}>
            <ContactList
              {...{query, filter, counts, selectedId}}
              controls={
                !isWide && (
                  <>
                    {tabs}
                    {filters}
                  </>
                )
              }
              onOpenContact={openContact}
              onAddContact={addContact}
              onSelectType={selectType}
              onClearFilters={clearFilters}
            />
          </Column>
          {selectedId ? (
            <Column
              isFlexible
              role="region"
              aria-label="Contact"
              style={styles.detailPane}>
              <ContactDetail
                key={selectedId}
                id={selectedId}
                onOpenContact={openContact}
              />
            </Column>
          ) : null}
        </Row>
      </Column>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  body: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidths.full + 2 * spacing.xxl,
  },
  filterBar: {
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  wideTabs: {flexShrink: 1, width: 400},
  panes: {gap: 0},
  onlyPane: {flex: 1},
  listPane: {width: '40%', minWidth: 310, maxWidth: 480},
  detailPane: {borderLeftWidth: 1, borderColor: colors.border},
});

export default CrmScreen;
