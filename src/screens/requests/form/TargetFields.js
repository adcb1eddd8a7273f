import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import Column from '~components/Common/Column';
import SegmentedControl from '~components/Common/SegmentedControl';
import Field from '~components/Form/Field';
import UnitPickerSheet from '~components/Unit/UnitPickerSheet';
import {useUser} from '~context/SessionContext';
import {UNIT_LEVELS} from '~domain/constants';
import {LEVEL_LABELS} from '~domain/labels';
import {LEVEL_ICONS} from '~utils/icons';
import ClientButton from './ClientButton';
import ClientPickerSheet from './ClientPickerSheet';
import TargetButton from './TargetButton';
import {findUnitForLevel} from './unitSelection';

const LEVEL_HINTS = {
  institution: 'Works at any location. You can allocate one later.',
  location: 'Works anywhere in this building.',
};

function listLevelOptions(units, isCoordinator) {
  const options = UNIT_LEVELS.map(level => ({
    value: level,
    label: LEVEL_LABELS[level],
    // Four segments leave no room for icons.
    icon: isCoordinator ? undefined : LEVEL_ICONS[level],
    isDisabled: !units.some(unit => unit.level === level),
  }));
  return isCoordinator ? [...options, {value: 'home', label: 'Home'}] : options;
}

/** Returns why a level is disabled, or undefined if none is. */
function describeDisabledLevels(options, role) {
  if (!options.some(option => option.isDisabled)) {
    return undefined;
  }
  return role === 'planner'
    ? 'For a higher level, ask your admin.'
    : 'For the other levels, add locations or departments under Organisation.';
}

/**
 * The level and the unit, kept in step. A coordinator can also choose a client's home.
 *
 * Props: form (useRequestForm), units.
 */
const TargetFields = ({form, units}) => {
  const {role} = useUser();
  const isCoordinator = role === 'agency';
  const [level, unitId] = useWatch({
    control: form.control,
    name: ['level', 'unitId'],
  });
  const [isPicking, setIsPicking] = useState(false);
  const unit = units.find(({id}) => id === unitId);
  const isHome = level === 'home';
  const options = listLevelOptions(units, isCoordinator);
  const hints = [LEVEL_HINTS[level], describeDisabledLevels(options, role)];

  const changeLevel = nextLevel => {
    if (nextLevel === level) {
      setIsPicking(!unitId);
      return;
    }
    const nextUnit = findUnitForLevel(units, nextLevel, unit);
    form.applyValues({level: nextLevel, unitId: nextUnit?.id ?? ''});
    setIsPicking(!nextUnit);
  };
  const openPicker = () => setIsPicking(true);
  const Picker = isHome ? ClientPickerSheet : UnitPickerSheet;

  return (
    <Field
      form={form}
      name="unitId"
      label="Level"
      hint={hints.filter(Boolean).join(' ')}>
      {({hasError}) => (
        <Column gap="sm">
          <SegmentedControl
            label="Level"
            role="radio"
            options={options}
            value={level}
            onChange={changeLevel}
          />
          {isHome && unitId ? (
            <ClientButton
              clientId={unitId}
              hasError={hasError}
              onPress={openPicker}
            />
          ) : (
            <TargetButton
              name={unit?.name}
              parentNames={[
                isCoordinator && unit?.parentId && unit.institutionName,
                level === 'department' && unit?.locationName,
              ]}
              placeholder={`Choose the ${isHome ? 'client' : level}`}
              hasError={hasError}
              onPress={openPicker}
            />
          )}
          {isPicking && (
            <Picker
              title="Where do you need someone?"
              units={units}
              value={unitId}
              onChange={target =>
                form.applyValues({
                  level: target.level ?? 'home',
                  unitId: target.id,
                })
              }
              onClose={() => setIsPicking(false)}
            />
          )}
        </Column>
      )}
    </Field>
  );
};

export default TargetFields;
