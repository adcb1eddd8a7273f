import {pickScopeIds} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {presentService} from '../services/presentService.js';
import {SERVICE_SELECT} from '../services/queries.js';
import {
  ALERT_CONDITIONS,
  buildOwnUnitId,
  buildServiceConditions,
} from './queries.js';
import {getPlanningRoot} from './roots.js';

/** Lists the services behind a row, block or alert. `isGeneral` leaves out those of the unit's children. */
export function listPlanningServices(context, filter) {
  const root = getPlanningRoot(context, filter.unitId);
  const conditions = [
    ...buildServiceConditions(context, root, filter),
    ALERT_CONDITIONS[filter.alert],
    filter.isGeneral && `${buildOwnUnitId('s')} = @rootId`,
    filter.start && 's.start_time = @start',
    filter.end && 's.end_time = @end',
  ];
  return selectPage(
    context,
    {
      select: SERVICE_SELECT,
      conditions,
      orderBy: {startsAt: 's.starts_at', id: 's.id'},
      presentRow: presentService,
    },
    {...filter, ...pickScopeIds(root), rootId: root.id},
  );
}
