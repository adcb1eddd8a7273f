import {RuleError} from '../../../domain/RuleError.js';
import {
  isAllocatable,
  isInsideRequestedUnit,
} from '../../../domain/serviceStatus.js';
import {queueSignal} from '../../core/context.js';
import {pickScopeIds} from '../../core/scope.js';
import {assertNotArchived, getUnitInScope} from '../organisation/queries.js';
import {presentService} from './presentService.js';
import {
  getServiceForAction,
  notifyAboutService,
  transitionService,
} from './transitionService.js';

/** Narrows a service to a unit inside the requested one. Its level and rate stay. */
export function allocateService(context, input) {
  const service = getServiceForAction(context, input, 'allocate');
  const unit = getUnitInScope(context, input.unitId);
  if (!isAllocatable(service)) {
    throw new RuleError(
      'Only a service for a whole institution or location can be allocated.',
      {field: 'unitId'},
    );
  }
  if (!isInsideRequestedUnit(service, unit)) {
    throw new RuleError(
      service.level === 'location'
        ? `Choose a department of ${service.locationName}.`
        : `Choose a location or department of ${service.institutionName}.`,
      {field: 'unitId'},
    );
  }
  assertNotArchived(unit);
  const {locationId, departmentId} = unit;
  const allocated = transitionService(
    context,
    service,
    'allocate',
    {locationId, departmentId},
    {unitId: unit.id},
  );
  // The planners of the previous unit may have lost the service.
  queueSignal(context, {
    topics: ['services', 'timesheets'],
    scope: pickScopeIds(service),
  });
  notifyAboutService(
    context,
    [service.providerId, service.offeredToId],
    allocated,
    {
      title: `Your service takes place at ${unit.name}`,
    },
  );
  return presentService(context, allocated);
}
