import {
  REQUESTER_ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {
  planningFilterSchema,
  planningPeriodSchema,
  planningServiceFilterSchema,
} from '../../../domain/schemas/planning.js';
import {listPlanningServices} from './listPlanningServices.js';
import {readPlanningCalendar} from './readPlanningCalendar.js';
import {readPlanningGrid, readPlanningSummary} from './rollUp.js';

const access = {roles: REQUESTER_ROLES, statuses: SETTLEMENT_STATUSES};

export default async function registerPlanningRoutes(server) {
  server.addUseCase('GET /planning/summary', readPlanningSummary, {
    summary: 'Roll up services, cost and hours to approve by child unit',
    access,
    query: planningFilterSchema,
  });
  server.addUseCase('GET /planning/grid', readPlanningGrid, {
    summary: 'Count services by unit, date and times',
    access,
    query: planningPeriodSchema,
  });
  server.addUseCase('GET /planning/calendar', readPlanningCalendar, {
    summary: 'Read the statuses of each date, and what needs attention',
    access,
    query: planningPeriodSchema,
  });
  server.addUseCase('GET /planning/services', listPlanningServices, {
    summary: 'List the services of a planning row, block or alert',
    access,
    query: planningServiceFilterSchema,
  });
}
