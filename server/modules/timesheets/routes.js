import {
  REQUESTER_ROLES,
  ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {
  approvalSchema,
  bulkApprovalSchema,
  rejectionSchema,
  timesheetFilterSchema,
  timesheetSchema,
} from '../../../domain/schemas/timesheets.js';
import {listTimesheets, readTimesheet} from './queries.js';
import {
  approveTimesheet,
  approveTimesheets,
  rejectTimesheet,
} from './reviewTimesheet.js';
import {submitTimesheet} from './submitTimesheet.js';

const READERS = {roles: ROLES, statuses: SETTLEMENT_STATUSES};
const APPROVERS = {roles: REQUESTER_ROLES, statuses: SETTLEMENT_STATUSES};

export default async function registerTimesheetRoutes(server) {
  server.addUseCase('GET /timesheets', listTimesheets, {
    summary: 'List timesheets with their services',
    access: READERS,
    query: timesheetFilterSchema,
  });
  server.addUseCase('GET /timesheets/:id', readTimesheet, {
    summary: 'Read a timesheet with its service',
    access: READERS,
  });
  server.addUseCase('POST /timesheets', submitTimesheet, {
    summary: 'Submit the hours of a service',
    access: {roles: ['provider', 'agency'], statuses: SETTLEMENT_STATUSES},
    body: timesheetSchema,
    statusCode: 201,
  });
  server.addUseCase('POST /timesheets/approve', approveTimesheets, {
    summary: 'Approve several timesheets, skipping those that have changed',
    access: APPROVERS,
    body: bulkApprovalSchema,
  });
  server.addUseCase('POST /timesheets/:id/approve', approveTimesheet, {
    summary: 'Approve submitted hours',
    access: APPROVERS,
    body: approvalSchema,
  });
  server.addUseCase('POST /timesheets/:id/reject', rejectTimesheet, {
    summary: 'Reject submitted hours with a reason',
    access: APPROVERS,
    body: rejectionSchema,
  });
}
