import {queueSignal} from '../../core/context.js';
import {listUserIdsInScope, pickScopeIds} from '../../core/scope.js';
import {
  listRequesterIds,
  notifyAboutService,
} from '../services/transitionService.js';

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

/** Notifies the requesting side, and the planners of the unit, who approve the hours of an allocated service. */
export function notifyApprovers(context, service, title) {
  const userIds = [
    ...listRequesterIds(context, service),
    ...listUserIdsInScope(context, service, ['planner']),
  ];
  notifyAboutService(context, userIds, service, {
    category: 'hours',
    title,
    subject: {type: 'approvals'},
  });
}
