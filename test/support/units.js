/** Lists the names in the response of GET /units. `queryString` starts with "?". */
export async function listUnitNames(account, queryString = '') {
  const {items} = await account.get(`/units${queryString}`);
  return items.map(unit => unit.name);
}
