import {
  REQUESTER_ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {
  approvalSchema,
  rejectionSchema,
  timesheetSchema,
} from '../../../domain/schemas/timesheets.js';
import {approveTimesheet, rejectTimesheet} from './reviewTimesheet.js';
import {submitTimesheet} from './submitTimesheet.js';

const APPROVERS = {roles: REQUESTER_ROLES, statuses: SETTLEMENT_STATUSES};

export default async function registerTimesheetRoutes(server) {
  server.addUseCase('POST /timesheets', submitTimesheet, {
    summary: 'Submit the hours of a service',
    access: {roles: ['provider', 'agency'], statuses: SETTLEMENT_STATUSES},
    body: timesheetSchema,
    statusCode: 201,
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
