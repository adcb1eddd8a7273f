/** Sends `action` with the service's version; resolves to `{status, body}` for any status. */
export function sendAction(account, action, {id, version}, fields) {
  return account.send('POST', `/services/${id}/${action}`, {
    version,
    ...fields,
  });
}

/** Like sendAction, but resolves to the service and rejects on a refusal. */
export function applyAction(account, action, {id, version}, fields) {
  return account.post(`/services/${id}/${action}`, {version, ...fields});
}

export async function listServiceIds(account, query = '') {
  const {items} = await account.get(`/services?${query}`);
  return items.map(service => service.id);
}

/** Lists the sorted ids of the users with a notification whose title matches `titlePattern`. */
export function listNotifiedIds({database}, titlePattern) {
  return database
    .prepare('SELECT user_id, title FROM notifications ORDER BY user_id')
    .all()
    .filter(row => titlePattern.test(row.title))
    .map(row => row.user_id);
}

export function listSortedIds(...entities) {
  return entities.map(entity => entity.id).sort();
}
