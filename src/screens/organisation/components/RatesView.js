import {useState} from 'react';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import SelectButton from '~components/Common/SelectButton';
import Content from '~components/Layout/Content';
import RateList from '~components/Rate/RateList';
import UnitPickerSheet from '~components/Unit/UnitPickerSheet';
import {formatMoney} from '~domain/money';
import {formatUnitName} from '~domain/unitTree';
import {joinParts} from '~utils/format';
import {LEVEL_ICONS} from '~utils/icons';

const describeRate = ({qualification, rate}) =>
  `${qualification} ${formatMoney(rate)}`;

/**
 * The rates of one chosen unit, and an overview of the other units that have their own.
 *
 * Props: institution (from useInstitution), children (shown above the rates).
 */
const RatesView = ({institution, children}) => {
  const [unitId, setUnitId] = useState(institution.id);
  const [isPicking, setIsPicking] = useState(false);
  const units = [
    institution,
    ...institution.locations.flatMap(location => [
      location,
      ...location.departments,
    ]),
  ].filter(unit => !unit.archived && !unit.locationArchived);
  const selectedUnit = units.find(unit => unit.id === unitId) ?? institution;
  const otherUnits = units.filter(
    unit => unit !== selectedUnit && unit.rates.length > 0,
  );
  return (
    <>
      {/* The key scrolls back to the rates when another unit is chosen below them. */}
      <Content key={unitId}>
        {children}
        <Section
          title="Hourly rates"
          description="A request takes the nearest rate: of its department, location, institution or agency.">
          <SelectButton
            label="Rates of"
            icon={LEVEL_ICONS[selectedUnit.level]}
            text={formatUnitName(selectedUnit)}
            onPress={() => setIsPicking(true)}
          />
          <RateList unitId={selectedUnit.id} />
        </Section>
        {otherUnits.length > 0 && (
          <Section title="Own rates elsewhere">
            <ListCard>
              {otherUnits.map(unit => (
                <ListRow
                  key={unit.id}
                  icon={LEVEL_ICONS[unit.level]}
                  title={formatUnitName(unit)}
                  subtitle={joinParts(...unit.rates.map(describeRate))}
                  onPress={() => setUnitId(unit.id)}
                />
              ))}
            </ListCard>
          </Section>
        )}
      </Content>
      {isPicking && (
        <UnitPickerSheet
          title="Show the rates of"
          units={units}
          value={selectedUnit.id}
          onChange={unit => setUnitId(unit.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default RatesView;
