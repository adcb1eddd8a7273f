import {requireFound} from '../../core/errors.js';
import {buildScopePredicate} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {selectRow} from '../../database/statements.js';
import {SERVICE_SELECT} from '../services/queries.js';
import {presentTimesheet} from './presentTimesheet.js';

/** Selects SERVICE_SELECT rows with all columns of their timesheet, so `id`, `status` and `version` are the service's. */
function buildTimesheetSelect(indexClause = '') {
  return `SELECT service.*, sheet.actual_start, sheet.actual_end, sheet.break_minutes, sheet.note,
      sheet.submitted_at, sheet.approved_by_id, sheet.approved_at, sheet.version AS timesheet_version
    FROM timesheets sheet ${indexClause}
    CROSS JOIN (${SERVICE_SELECT}) service ON service.id = sheet.service_id`;
}

function buildVisibilityPredicate(actor) {
  return actor.role === 'provider'
    ? 'sheet.provider_id = @actorId'
    : buildScopePredicate(actor, 'sheet');
}

/** Returns the row that presentTimesheet takes; throws 404 unless the timesheet is the actor's own or in their scope. */
export function getTimesheetService(context, timesheetId) {
  const row = selectRow(
    context,
    `${buildTimesheetSelect()} WHERE sheet.id = @timesheetId AND ${buildVisibilityPredicate(context.actor)}`,
    {timesheetId},
  );
  return requireFound(row, 'timesheet');
}

export function readTimesheet(context, {id}) {
  return presentTimesheet(context, getTimesheetService(context, id));
}

/**
 * `status=submitted` lists the oldest first, as a queue. Other lists have the newest
 * first; without `status` they are grouped as submitted, rejected, approved.
 */
export function listTimesheets(context, filter) {
  const {status, providerId} = filter;
  const query = {
    select: buildTimesheetSelect(
      providerId && 'INDEXED BY timesheets_provider_id_index',
    ),
    conditions: [
      buildVisibilityPredicate(context.actor),
      // Without the unary plus, timesheets_submitted_index makes SQLite recompile at every run.
      status && 'sheet.status = +@status',
      providerId && 'sheet.provider_id = @providerId',
    ],
    orderBy: {
      ...(!status && {timesheetStatus: 'sheet.status'}),
      actualStart: 'sheet.actual_start',
      timesheetId: 'sheet.id',
    },
    isDescending: status !== 'submitted',
    presentRow: presentTimesheet,
  };
  return selectPage(context, query, filter);
}
