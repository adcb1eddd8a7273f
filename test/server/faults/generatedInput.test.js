import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {createContext} from '../../../server/core/context.js';
import {startSession} from '../../../server/modules/accounts/sessions.js';
import {buildRequest} from '../authorization/buildRequest.js';
import {CALLERS} from '../authorization/callers.js';
import {createRouteData} from '../authorization/createRouteData.js';
import {
  getExpectedOutcome,
  listExpectations,
} from '../authorization/expectations.js';
import {startRestorableServer} from '../authorization/startRestorableServer.js';
import {createMutatedInput, listFields} from './inputMutations.js';

// Set INPUT_SEED to try other inputs.
const SEED = Number(process.env.INPUT_SEED ?? 20261109);
const CALLS_PER_FIELD = 12;
const SEQUENCE_LENGTH = 1500;

const fixture = await startRestorableServer();
after(() => fixture.close());
const {server} = fixture;
const data = await createRouteData(fixture);
const initialSnapshot = fixture.createSnapshot();
const ids = [...new Set(JSON.stringify(data).match(/[\da-f-]{36}/g))];

/** Lists the path, query and body fields that the OpenAPI document gives `route`, and one that no route has. */
function listRouteFields(route) {
  const [method, url] = route.replace(/:(\w+)/g, '{$1}').split(' ');
  const {parameters = [], requestBody} =
    server.swagger().paths[url]?.[method.toLowerCase()] ?? {};
  return [
    {path: [url.endsWith('*') ? '*' : 'constructor'], schema: {}},
    ...parameters.flatMap(({name, schema}) => listFields(schema, [name])),
    ...listFields(requestBody?.content['application/json'].schema ?? {}),
  ];
}

/** Each valid call: its route, input and fields, and the accounts for which it succeeds. */
const validCalls = listExpectations(data).map(expectation => ({
  ...expectation,
  fields: listRouteFields(expectation.route),
  accounts: CALLERS.filter(
    caller =>
      caller.role &&
      caller.snapshot === 'initial' &&
      !getExpectedOutcome(expectation, caller).startsWith('4'),
  )
    .slice(0, 5)
    .map(caller => caller.account),
}));

function generateCalls(calls, numRuns) {
  const generators = calls.map(({route, input, fields, accounts}) =>
    fc.record({
      route: fc.constant(route),
      account: fc.constantFrom(...accounts),
      input: createMutatedInput(input, fields, ids),
    }),
  );
  // Without the offset, routes with the same fields would get the same values.
  const seed = SEED + validCalls.indexOf(calls[0]);
  return fc.sample(fc.oneof(...generators), {seed, numRuns, unbiased: true});
}

/** Restores the data and gives each account a new session, so that no test reaches the call limit. */
async function startSessions() {
  await fixture.restoreSnapshot(initialSnapshot);
  const context = createContext(server.dependencies);
  return Object.fromEntries(
    Object.entries(data.accounts).map(([name, {id}]) => [
      name,
      id && startSession(context, id).token,
    ]),
  );
}

let callCount = 0;

async function assertHandled({route, account, input}, tokens) {
  callCount += 1;
  const {statusCode, body} = await server.inject({
    ...buildRequest(route, input),
    headers: {authorization: `Bearer ${tokens[account]}`},
    // Keeps the public routes below their limits per IP address.
    remoteAddress: `127.0.0.${1 + (callCount % 250)}`,
  });
  const label = `${route}: account=${account}, input=${JSON.stringify(input)}, statusCode=${statusCode}`;
  assert.ok(statusCode < 500 && statusCode !== 429, label);
  if (statusCode >= 400) {
    assert.match(body, /^{"code":"[a-z_]+","message":"[^"]/, label);
  }
  return statusCode;
}

for (const route of new Set(validCalls.map(call => call.route))) {
  test(`${route} answers generated input without a server error`, async () => {
    const calls = validCalls.filter(call => call.route === route);
    const tokens = await startSessions();
    const snapshot = fixture.createSnapshot();
    const numRuns = CALLS_PER_FIELD * calls[0].fields.length;
    for (const call of generateCalls(calls, numRuns)) {
      await fixture.restoreSnapshot(snapshot);
      await assertHandled(call, tokens);
    }
  });
}

test('jobs and reads succeed after a sequence of generated writes', async () => {
  const tokens = await startSessions();
  const isRead = ({route}) => route.startsWith('GET');
  // These would end the callers' access early in the sequence.
  const revocationPattern = /\/auth\/|\/password|DELETE \/me|\/block/;
  const writes = validCalls.filter(
    call => !isRead(call) && !revocationPattern.test(call.route),
  );
  let successCount = 0;
  for (const call of generateCalls(writes, SEQUENCE_LENGTH)) {
    successCount += Number((await assertHandled(call, tokens)) < 400);
  }
  assert.ok(successCount > 100, `successCount=${successCount}`);

  await data.coordinator.post('/invoice-runs', {includeIncomplete: true});
  await server.jobs.runDueJobs();
  for (const {route, input, accounts} of validCalls.filter(isRead)) {
    for (const account of accounts) {
      await assertHandled({route, input, account}, tokens);
    }
  }
});
