import {useState} from 'react';
import Button from '~components/Common/Button';
import Sheet from '~components/Common/Sheet';
import QueryView from '~components/Layout/QueryView';
import UnitPickerSheet from '~components/Unit/UnitPickerSheet';
import {isInsideRequestedUnit} from '~domain/serviceStatus';
import {useAllocateService} from '~hooks/useServices';
import {useUnits} from '~hooks/useUnits';

/**
 * Allocates a service to a unit that the user picks.
 *
 * Props: service.
 */
const AllocateButton = ({service}) => {
  const allocate = useAllocateService();
  const query = useUnits({institutionId: service.institutionId});
  const [isPicking, setIsPicking] = useState(false);
  const {id, version} = service;
  const currentUnitId = service.departmentId ?? service.locationId;
  const sheetProps = {title: 'Allocate to', onClose: () => setIsPicking(false)};

  const allocateToUnit = unit =>
    unit.id !== currentUnitId &&
    allocate.submit(
      {id, version, unitId: unit.id},
      {successMessage: `Allocated to ${unit.name}.`},
    );

  const renderSheet = () =>
    query.data ? (
      <UnitPickerSheet
        units={query.data.items.filter(unit =>
          isInsideRequestedUnit(service, unit),
        )}
        value={currentUnitId}
        onChange={allocateToUnit}
        {...sheetProps}
      />
    ) : (
      <Sheet {...sheetProps}>
        <QueryView query={query} />
      </Sheet>
    );

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="map-marker-outline"
        label="Allocate"
        requiresConnection
        isLoading={allocate.isPending || (isPicking && query.isPending)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && !query.isPending && renderSheet()}
    </>
  );
};

export default AllocateButton;
