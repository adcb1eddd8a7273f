import assert from 'node:assert/strict';

/** Asserts the status and error code of a response from an API client's `send`. */
export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    {status: response.status, code: response.body.code},
    {status: expectedStatus, code: expectedCode},
  );
}

/** Asserts a 422 whose message for `field` matches `expectedPattern`. */
export function assertFieldError(response, field, expectedPattern) {
  assert.equal(response.status, 422);
  assert.match(response.body.fields[field], expectedPattern);
}
