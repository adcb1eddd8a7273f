import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import OptionRow from '~components/Common/OptionRow';
import Text from '~components/Common/Text';
import Field from '~components/Form/Field';
import QueryView from '~components/Layout/QueryView';
import {hasScopeEntry, toggleScope} from '~domain/unitTree';
import {useUnits} from '~hooks/useUnits';
import {colors, radii} from '~theme';
import {joinParts} from '~utils/format';
import {LEVEL_ICONS} from '~utils/icons';

const ScopeOption = ({unit, scopes, onChange}) => {
  const isDepartment = unit.level === 'department';
  const hasWholeLocation = hasScopeEntry(scopes, unit.locationId);
  return (
    <OptionRow
      isMultiple
      label={unit.name}
      description={joinParts(
        unit.archived && 'Archived',
        !isDepartment && 'Whole location, future departments too',
      )}
      icon={LEVEL_ICONS[unit.level]}
      depth={isDepartment ? 1 : 0}
      isSelected={hasWholeLocation || hasScopeEntry(scopes, unit.id)}
      isDisabled={isDepartment && hasWholeLocation}
      onPress={() => onChange(toggleScope(scopes, unit))}
    />
  );
};

/**
 * The form value `scopes` as a tree of checkboxes. An archived unit is listed only if the planner already has it.
 *
 * Props: form (useApiForm), institutionId.
 */
const ScopeField = ({form, institutionId}) => {
  const query = useUnits({institutionId, includeArchived: true});
  const {scopes: savedScopes} = form.formState.defaultValues;
  const scopes = useWatch({control: form.control, name: 'scopes'});
  const isListed = unit =>
    unit.level !== 'institution' &&
    (!unit.archived || hasScopeEntry(savedScopes, unit.id));

  const renderTree = (units, onChange) =>
    units.length === 0 ? (
      <Text color="textSecondary">
        There are no locations yet. You can assign them later.
      </Text>
    ) : (
      <View role="group" aria-label="Plans for" style={styles.tree}>
        {units.map(unit => (
          <ScopeOption key={unit.id} {...{unit, scopes, onChange}} />
        ))}
      </View>
    );

  return (
    <Field form={form} name="scopes" label="Plans for">
      {({onChange}) => (
        <>
          <Text variant="meta">
            {scopes.length === 0
              ? 'Nothing ticked: they will see no services.'
              : 'They see and approve only what is ticked.'}
          </Text>
          <QueryView query={query} hasNotice={false}>
            {({items}) => renderTree(items.filter(isListed), onChange)}
          </QueryView>
        </>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  tree: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
});

export default ScopeField;
