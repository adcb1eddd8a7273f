import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request as sendHttpRequest} from 'node:http';
import {json as readJson} from 'node:stream/consumers';
import {test} from 'node:test';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startEmptyServer, startFixture} from '../../support/fixture.js';

test('responses carry security headers, also when refused', async t => {
  const {anonymous} = await startEmptyServer(t);

  for (const path of ['/health', '/me', '/unknown']) {
    const {headers} = await anonymous.send('GET', path);
    assert.match(headers['content-security-policy'], /default-src 'self'/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
  }
});

test('malformed JSON returns 400, and an empty JSON body is an absent one', async t => {
  const {url, provider} = await startFixture(t);
  const sendBody = async body => {
    const headers = {
      authorization: `Bearer ${provider.token}`,
      'content-type': 'application/json',
    };
    return (
      await fetch(`${url}/notifications/read`, {method: 'POST', headers, body})
    ).status;
  };

  assert.deepEqual([await sendBody('{"id":'), await sendBody('')], [400, 204]);
});

test('a body over 256 kB returns 413 and names the limit', async t => {
  const {provider} = await startFixture(t);

  const response = await provider.send('PATCH', '/me', {
    name: 'a'.repeat(256 * 1024),
  });

  assertError(response, 413, 'payload_too_large');
  assert.match(response.body.message, /256 kB/);
});

test('a malformed limit, cursor, from or to returns 422', async t => {
  const {admin} = await startFixture(t);

  for (const [field, value, expectedMessage] of [
    ['limit', '0', /1 to 200/],
    ['limit', '201', /1 to 200/],
    ['limit', 'ten', /1 to 200/],
    ['cursor', 'abc', /Reload the list/],
    ['cursor', Buffer.from('[1]').toString('base64url'), /Reload the list/],
    ['from', '2026-02-30', /date that exists/],
    ['to', 'tomorrow', /date that exists/],
  ]) {
    assertFieldError(
      await admin.send('GET', `/services?${field}=${value}`),
      field,
      expectedMessage,
    );
  }
});

test('call 1,201 of a session in a minute returns 429, and other sessions go on', async t => {
  const {server, admin, planner} = await startFixture(t);
  const headers = {authorization: `Bearer ${planner.token}`};
  for (let index = 0; index < 1200; index += 1) {
    assert.equal(
      (await server.inject({url: index % 2 ? '/me' : '/agency', headers}))
        .statusCode,
      200,
    );
  }

  const response = await planner.send('GET', '/services');

  assertError(response, 429, 'rate_limited');
  assert.match(response.body.message, /1200 requests/);
  assert.equal((await admin.send('GET', '/me')).status, 200);
});

test('the OpenAPI document is generated from the route schemas', async t => {
  const {anonymous} = await startEmptyServer(t);

  const {paths} = await anonymous.get('/openapi.json');

  const {requestBody, responses, security} = paths['/services'].post;
  assert.equal(
    requestBody.content['application/json'].schema.properties.workerCount
      .maximum,
    20,
  );
  assert.deepEqual(Object.keys(responses), ['201', 'default']);
  assert.deepEqual(security, [{bearerToken: []}]);
  assert.deepEqual(paths['/auth/login'].post.security, []);
  assert.ok(
    paths['/services'].get.parameters.some(
      ({name}) => name === 'qualification',
    ),
  );
});

test('an undecodable or very long id gets the API’s own error body', async t => {
  const {admin} = await startFixture(t);
  const readService = id => admin.send('GET', `/services/${id}`);
  assertError(await readService('%E0%A4%A'), 400, 'malformed_request');
  assertError(await readService('a'.repeat(1000)), 404, 'not_found');
});

test('a write is refused if its user is removed while its body is arriving', async t => {
  const {url, admin, coordinator} = await startFixture(t);
  const request = sendHttpRequest(`${url}/invitations`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  await coordinator.delete(`/members/${admin.id}`);
  const [response] = await once(
    request.end('{"role":"institution_admin"}'),
    'response',
  );

  assert.equal((await readJson(response)).code, 'membership_required');
});

test('an undecodable link to a screen redirects to the app’s start', async t => {
  const {server} = await startEmptyServer(t);
  const {statusCode, headers} = await server.inject('/app/services/%E0%A4%A');
  assert.deepEqual([statusCode, headers.location], [302, '/app/']);
});
