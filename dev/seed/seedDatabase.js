import {createApiClient} from '../apiClient.js';
import {createBaseData} from './createBaseData.js';

/** Fills the empty database of `instance` with sample data dated relative to the instant `now`. */
export async function seedDatabase(instance, now) {
  instance.setClock(now);
  const api = createApiClient(request => instance.server.inject(request));
  await createBaseData(api, instance.createCoordinatorCode());
}
