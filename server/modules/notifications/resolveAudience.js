import {listUserIdsInScope} from '../../core/scope.js';
import {listQualifiedProviderIds} from '../candidates/availability.js';

/** Returns a Map from user id to the Set of topics that `signals` (see queueSignal) address to that user. */
export function resolveAudience(context, signals) {
  const queryResults = new Map();
  const listOnce = (listUserIds, parameters) => {
    const key = JSON.stringify(parameters);
    if (!queryResults.has(key)) {
      queryResults.set(key, listUserIds(context, parameters));
    }
    return queryResults.get(key);
  };
  const topicsByUserId = new Map();
  const addTopics = (userIds, topics) => {
    for (const userId of userIds) {
      const userTopics = topicsByUserId.get(userId) ?? new Set();
      topics.forEach(topic => userTopics.add(topic));
      topicsByUserId.set(userId, userTopics);
    }
  };

  for (const {topics, userIds = [], scope, qualification} of signals) {
    addTopics(userIds, topics);
    if (scope) {
      addTopics(listOnce(listUserIdsInScope, scope), topics);
    }
    if (qualification) {
      addTopics(
        listOnce(listQualifiedProviderIds, {
          agencyId: scope.agencyId,
          qualification,
        }),
        ['openServices'],
      );
    }
  }
  return topicsByUserId;
}
