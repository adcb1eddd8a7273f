import {queueSignal} from '../../core/context.js';
import {listUserIdsInScope, pickScopeIds} from '../../core/scope.js';
import {notifyAboutService} from '../services/transitionService.js';

/** Signals everyone who sees the timesheet of `service`. */
export function signalTimesheetChange(context, service, otherTopics = []) {
  queueSignal(context, {
    topics: ['timesheets', 'services', ...otherTopics],
    scope: pickScopeIds(service),
    userIds: [service.providerId],
  });
}

export function notifyProvider(context, service, notification) {
  notifyAboutService(context, [service.providerId], service, {
    category: 'hours',
    ...notification,
  });
}

/** Notifies the unit's planners or the client, and the requester; the admins replace a requester who has lost scope. */
export function notifyApprovers(context, service, title) {
  const {requesterId, requesterRole} = service;
  const listUserIds = (...roles) => listUserIdsInScope(context, service, roles);
  const userIds = [
    ...listUserIds('planner', 'client'),
    ...(listUserIds(requesterRole).includes(requesterId)
      ? [requesterId]
      : listUserIds('institution_admin')),
  ];
  notifyAboutService(context, userIds, service, {
    category: 'hours',
    title,
    subject: {type: 'approvals'},
  });
}
