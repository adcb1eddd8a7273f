export function buildContactPath({id}, suffix) {
  return ['/crm/contacts', id, suffix].filter(Boolean).join('/');
}

/** Lists the types of a contact's events, newest first. */
export async function listEventTypes(coordinator, contact, query = '') {
  const path = buildContactPath(contact, `history?${query}`);
  return (await coordinator.get(path)).items.map(event => event.type);
}
