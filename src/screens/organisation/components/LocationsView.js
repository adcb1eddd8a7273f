import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Column from '~components/Common/Column';
import EmptyState from '~components/Common/EmptyState';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Row from '~components/Common/Row';
import SearchInput from '~components/Common/SearchInput';
import Section from '~components/Common/Section';
import ActionFooter from '~components/Layout/ActionFooter';
import Content from '~components/Layout/Content';
import {formatCount} from '~domain/text';
import {LEVEL_ICONS} from '~utils/icons';
import {useIsWide} from '~utils/useIsWide';
import {filterLocations} from './filterLocations';
import InstitutionCard from './InstitutionCard';
import LocationCard from './LocationCard';
import NewDepartmentsSheet from './NewDepartmentsSheet';
import NewLocationSheet from './NewLocationSheet';
import RestoreButton from './RestoreButton';

const MIN_UNIT_COUNT_FOR_SEARCH = 8;
const NO_LOCATIONS = {
  icon: LEVEL_ICONS.location,
  title: 'No locations yet',
  message:
    'Add the buildings where providers come to work, and then their departments.',
};
const NO_MATCHES = {
  icon: 'magnify',
  title: 'Nothing found',
  message: 'Try another name or city.',
};

const LocationGrid = ({locations, onAddDepartments}) => {
  const columnCount = useIsWide() && locations.length > 1 ? 2 : 1;
  return (
    <Row gap="md" align="flex-start">
      {Array.from({length: columnCount}, (_, columnIndex) => (
        <Column key={columnIndex} gap="md" isFlexible>
          {locations.map(
            (location, index) =>
              index % columnCount === columnIndex && (
                <LocationCard
                  key={location.id}
                  {...{location, onAddDepartments}}
                />
              ),
          )}
        </Column>
      ))}
    </Row>
  );
};

const ArchivedUnits = ({units}) => {
  const navigation = useNavigation();
  return (
    <Section title="Archived" description="These cannot get new requests.">
      <ListCard>
        {units.map(unit => (
          <ListRow
            key={unit.id}
            icon={LEVEL_ICONS[unit.level]}
            title={unit.name}
            subtitle={
              unit.locationName ??
              formatCount(unit.departments.length, 'department')
            }
            action={<RestoreButton unit={unit} variant="link" />}
            onPress={() => navigation.navigate('Unit', {id: unit.id})}
          />
        ))}
      </ListCard>
    </Section>
  );
};

/**
 * The unit tree of an institution.
 *
 * Props: institution (from useInstitution), children (shown above the tree).
 */
const LocationsView = ({institution, children}) => {
  const [search, setSearch] = useState('');
  const [isAddingLocation, setIsAddingLocation] = useState(false);
  const [parentLocation, setParentLocation] = useState(null);
  const {locations} = institution;
  const {activeLocations, archivedUnits} = filterLocations(locations, search);
  const unitCount =
    locations.length +
    locations.flatMap(location => location.departments).length;

  // Also clears the search, which could hide a unit that was just added.
  const closeSheets = () => {
    setIsAddingLocation(false);
    setParentLocation(null);
    setSearch('');
  };

  return (
    <>
      <Content>
        {children}
        <InstitutionCard institution={institution} />
        {unitCount >= MIN_UNIT_COUNT_FOR_SEARCH && (
          <SearchInput
            label="Search by name or city"
            value={search}
            onChangeText={setSearch}
          />
        )}
        {activeLocations.length > 0 && (
          <LocationGrid
            locations={activeLocations}
            onAddDepartments={setParentLocation}
          />
        )}
        {archivedUnits.length > 0 && <ArchivedUnits units={archivedUnits} />}
        {activeLocations.length + archivedUnits.length === 0 && (
          <EmptyState {...(search ? NO_MATCHES : NO_LOCATIONS)} />
        )}
      </Content>
      <ActionFooter
        icon="plus"
        label="Add location"
        onPress={() => setIsAddingLocation(true)}
      />
      {isAddingLocation && (
        <NewLocationSheet institution={institution} onClose={closeSheets} />
      )}
      {parentLocation && (
        <NewDepartmentsSheet location={parentLocation} onClose={closeSheets} />
      )}
    </>
  );
};

export default LocationsView;
