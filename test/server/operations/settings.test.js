import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {parseEnv} from 'node:util';
import {parseSettings} from '../../../server/settings.js';

test('.env.example holds the defaults', () => {
  const example = parseEnv(
    readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'),
  );

  assert.deepEqual(parseSettings(example), parseSettings({}));
});

test('parseSettings normalizes PUBLIC_URL and splits TRUST_PROXY', () => {
  const settings = parseSettings({
    PUBLIC_URL: 'https://portal.example.org/app/',
    TRUST_PROXY: '127.0.0.1, 10.0.0.0/8',
  });

  assert.equal(settings.PUBLIC_URL, 'https://portal.example.org');
  assert.deepEqual(settings.TRUST_PROXY, ['127.0.0.1', '10.0.0.0/8']);
});

for (const [environment, expectedMessage] of [
  [{PORT: 'eighty'}, /PORT must be an integer/],
  [{PORT: '70000'}, /PORT must be an integer/],
  [{PUBLIC_URL: 'portal.example.org'}, /PUBLIC_URL must be an http/],
  [
    {SMTP_URL: 'http://user:secret@localhost'},
    /^(?!.*secret).*SMTP_URL must be an smtp/,
  ],
  [{SMTP_URL: 'smtp://localhost'}, /MAIL_FROM is required/],
  [{TRUST_PROXY: 'true'}, /TRUST_PROXY must list IP addresses/],
  [{LOG_LEVEL: 'verbose'}, /LOG_LEVEL must be/],
]) {
  test(`parseSettings refuses ${JSON.stringify(environment)}`, () => {
    assert.throws(() => parseSettings(environment), expectedMessage);
  });
}
