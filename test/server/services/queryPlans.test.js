import assert from 'node:assert/strict';
import {test} from 'node:test';
import {requestServices} from '../../../dev/builders.js';
import {startFixture} from '../../support/fixture.js';

const CURSOR = Buffer.from(
  JSON.stringify([Date.UTC(2026, 10, 12), 'id']),
).toString('base64url');

function listCombinations(...optionLists) {
  return optionLists.reduce(
    (queries, options) =>
      queries.flatMap(query =>
        ['', ...options].map(option => `${query}&${option}`),
      ),
    [''],
  );
}

function explainQuery(database, sql) {
  const parameters = Object.fromEntries(
    [...sql.matchAll(/@(\w+)/g)].map(([, name]) => [name, 1]),
  );
  return database
    .prepare(`EXPLAIN QUERY PLAN ${sql}`)
    .all(parameters)
    .map(step => step.detail);
}

test('every service list is a bounded index range that starts at its cursor and needs no sort', async t => {
  const {
    admin,
    client,
    coordinator,
    database,
    departmentA,
    institution,
    planner,
    provider,
  } = await startFixture(t);
  const [{requestId}] = await requestServices(admin, departmentA, {
    date: '2026-11-10',
  });
  const unitFilters = [`unitId=${departmentA.id}`, `requestId=${requestId}`];
  const prepare = t.mock.method(database, 'prepare');

  for (const [account, path, filters] of [
    [
      provider,
      'services',
      [
        'groupIdentical=true',
        'groupIdentical=true&area=utrecht',
        `requestId=${requestId}`,
      ],
    ],
    [provider, 'schedule', ['needsHours=true']],
    [admin, 'services', unitFilters],
    [planner, 'services', unitFilters],
    [client, 'services', []],
    [
      coordinator,
      'services',
      [
        ...unitFilters,
        `unitId=${institution.id}`,
        `unitId=${client.id}`,
        `providerId=${provider.id}`,
        `availableForProviderId=${provider.id}`,
      ],
    ],
  ]) {
    const queries = listCombinations(
      filters,
      ['status=open', 'status=assigned', 'status=completed'],
      ['from=2026-11-01&to=2026-11-30'],
      ['qualification=Nurse'],
      [`cursor=${CURSOR}`],
    );
    for (const query of queries) {
      await account.get(`/${path}?${query}`);
    }
  }

  const statements = prepare.mock.calls
    .map(call => call.arguments[0])
    .filter(sql => sql.includes('ORDER BY s.starts_at'));
  assert.ok(statements.length > 100);
  for (const sql of statements) {
    const plan = explainQuery(database, sql);
    const message = `${sql.slice(sql.lastIndexOf('LEFT JOIN'))}\n${plan.join('\n')}`;
    const ranges = plan.filter(step =>
      /^(?:SEARCH|SCAN) (?:s|services) /.test(step),
    );
    assert.ok(ranges.length > 0, message);
    assert.doesNotMatch(
      plan.join('\n'),
      /ORDER BY|MATERIALIZE|CO-ROUTINE/,
      message,
    );
    for (const range of ranges) {
      assert.match(range, /^SEARCH .* INDEX \w+ \(\w+_id=\?/, message);
      assert.equal(
        range.includes('(starts_at,id)>'),
        sql.includes('@cursor0'),
        message,
      );
      assert.ok(!sql.includes('@to') || range.includes('starts_at<'), message);
    }
  }
});
