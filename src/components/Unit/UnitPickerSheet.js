import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import DeferredContent from '~components/Common/DeferredContent';
import EmptyState from '~components/Common/EmptyState';
import OptionRow from '~components/Common/OptionRow';
import SearchInput from '~components/Common/SearchInput';
import Sheet from '~components/Common/Sheet';
import {LEVEL_LABELS} from '~domain/labels';
import {matchesSearch} from '~domain/unitTree';
import {spacing} from '~theme';
import {formatAddress, joinParts} from '~utils/format';
import {LEVEL_ICONS} from '~utils/icons';

/**
 * Returns `{unit, depth, description}` for the units that match `search`. A unit is
 * indented below its parent, or names its parents if the parent is not listed.
 */
function buildOptions(units, search) {
  const hasManyInstitutions = units.some(
    unit => unit.institutionId !== units[0].institutionId,
  );
  const depthsById = new Map();
  return units.flatMap(unit => {
    const {id, level, name, parentId, locationName, city} = unit;
    const institutionName = hasManyInstitutions && unit.institutionName;
    if (
      search &&
      !matchesSearch([name, locationName, city, institutionName], search)
    ) {
      return [];
    }
    const depth = (depthsById.get(parentId) ?? -1) + 1;
    depthsById.set(id, depth);
    const details = {
      institution: ['any location'],
      location: [formatAddress(unit), depth === 0 && institutionName],
      department: depth === 0 ? [locationName, institutionName] : [],
    };
    const description = joinParts(LEVEL_LABELS[level], ...details[level]);
    return {unit, depth, description};
  });
}

/**
 * A searchable tree that picks one unit and closes.
 *
 * Props: title, units (items of useUnits, in their order), value (a unit id), onChange(unit), onClose.
 */
const UnitPickerSheet = ({title, units, value, onChange, onClose}) => {
  const [search, setSearch] = useState('');
  const options = useMemo(() => buildOptions(units, search), [search, units]);

  const selectUnit = unit => {
    onClose();
    onChange(unit);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall
      isScrollable={false}
      header={
        <SearchInput
          label="Search locations and departments"
          placeholder="Search by name or city"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() =>
            options.length === 1 && selectUnit(options[0].unit)
          }
        />
      }>
      <DeferredContent>
        <FlatList
          role="radiogroup"
          aria-label={title}
          data={options}
          extraData={value}
          keyExtractor={({unit}) => unit.id}
          initialNumToRender={14}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          renderItem={({item: {unit, depth, description}}) => (
            <OptionRow
              label={unit.name}
              description={description}
              depth={depth}
              icon={LEVEL_ICONS[unit.level]}
              isSelected={unit.id === value}
              onPress={() => selectUnit(unit)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title="No locations or departments"
              message={
                search
                  ? 'Nothing matches your search. Try another name.'
                  : 'An institution admin adds and assigns them under Organisation.'
              }
            />
          }
        />
      </DeferredContent>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});

export default UnitPickerSheet;
