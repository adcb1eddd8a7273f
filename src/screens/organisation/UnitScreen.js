import {useState} from 'react';
import DetailsSection from '~components/Common/DetailsSection';
import Section from '~components/Common/Section';
import Content from '~components/Layout/Content';
import {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import RateList from '~components/Rate/RateList';
import {LEVEL_LABELS} from '~domain/labels';
import {useUnit} from '~hooks/useUnits';
import {formatAddress, joinParts} from '~utils/format';
import ArchiveButton from './components/ArchiveButton';
import ArchivedNotice from './components/ArchivedNotice';
import EditUnitSheet from './components/EditUnitSheet';
import UnitPlanners from './components/UnitPlanners';

function describeDetails(unit) {
  const {name, costCenterCode, inheritedCostCenterCode} = unit;
  const detailsByLevel = {
    institution: {
      'Billing address': formatAddress({...unit, address: unit.billingAddress}),
    },
    location: {Address: formatAddress(unit)},
    department: {'Arrival instructions': unit.arrivalInstructions},
  };
  return {
    Name: name,
    ...detailsByLevel[unit.level],
    'Cost centre':
      costCenterCode ??
      (inheritedCostCenterCode && `${inheritedCostCenterCode} (inherited)`),
  };
}

/** One unit: its details, rates and planners, and archiving. Params: id. */
const UnitScreen = ({route}) => {
  const query = useUnit(route.params.id);
  const unit = getReadableData(query);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen
      title={unit?.name ?? 'Organisation'}
      subtitle={
        unit &&
        joinParts(
          LEVEL_LABELS[unit.level],
          unit.locationName ?? unit.institutionName,
        )
      }>
      <Content query={query}>
        {() => (
          <>
            <ArchivedNotice unit={unit} />
            <DetailsSection
              title="Details"
              values={describeDetails(unit)}
              onEdit={() => setIsEditing(true)}
            />
            <Section
              title="Rates"
              description={`An own rate replaces the inherited one for this ${unit.level}.`}>
              <RateList unitId={unit.id} />
            </Section>
            {unit.parentId && <UnitPlanners unit={unit} />}
            {unit.parentId && !unit.archived && <ArchiveButton unit={unit} />}
          </>
        )}
      </Content>
      {unit && isEditing && (
        <EditUnitSheet unit={unit} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
};

export default UnitScreen;
