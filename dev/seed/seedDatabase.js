import {DAY_MS} from '../../domain/time.js';
import {createApiClient} from '../apiClient.js';
import {createBaseData} from './createBaseData.js';
import {createPendingContacts, createProviders} from './createPeople.js';
import {createTimeline} from './createTimeline.js';
import {createUnits} from './createUnits.js';
import {scheduleWaitingWork, scheduleWeeklyWork} from './scheduleWork.js';

// The accounts are created before the first week of requests.
const HISTORY_DAYS = 51;

/** Fills the empty database of `instance` through the real routes, with sample data dated relative to the instant `now`. */
export async function seedDatabase(instance, now) {
  instance.setClock(now - HISTORY_DAYS * DAY_MS);
  const api = createApiClient(request => instance.server.inject(request));
  const baseData = await createBaseData(api, instance.createCoordinatorCode());
  const {admin, client, coordinator, planner, provider} = baseData;
  const data = {
    ...baseData,
    ...(await createUnits(baseData)),
    providers: await createProviders(coordinator),
  };
  await coordinator.post(`/crm/contacts/${provider.id}/notes`, {
    text: 'Prefers evening services. Diploma and insurance seen at the intake.',
  });

  const timeline = createTimeline(instance, now);
  scheduleWeeklyWork(timeline, data, now);
  scheduleWaitingWork(timeline, data, now);
  timeline.addAction(now - 2 * DAY_MS, () =>
    Promise.all(
      [admin, client, coordinator, planner, provider].map(account =>
        account.post('/notifications/read'),
      ),
    ),
  );
  timeline.addAction(now - DAY_MS, () => createPendingContacts(coordinator));
  await timeline.runActions();
  instance.database.exec('DELETE FROM mail_outbox');
}
