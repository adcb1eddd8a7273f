/** Returns a body of POST /services for one Nurse at `unit` on Wed 11 Nov 2026, 07:00–15:00; `fields` overrides it. */
export function buildServiceRequest(unit, fields) {
  return {
    date: '2026-11-11',
    start: '07:00',
    end: '15:00',
    workerCount: 1,
    qualification: 'Nurse',
    level: unit.level ?? 'home',
    unitId: unit.id,
    ...fields,
  };
}

/** Lists the titles of the notifications of `account` in `category`, newest first. */
export async function listNotificationTitles(account, category) {
  const {items} = await account.get('/notifications');
  return items
    .filter(item => item.category === category)
    .map(({title}) => title);
}

/** Sends buildServiceRequest; resolves to `{status, body}` for any status. */
export function sendRequest(requester, unit, fields, headers) {
  return requester.send(
    'POST',
    '/services',
    buildServiceRequest(unit, fields),
    headers,
  );
}
