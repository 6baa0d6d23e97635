import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { readConfig } from '../../../server/platform/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://larkway@localhost/larkway',
  PUBLIC_URL: 'https://college.test',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  FILES_DIR: 'files',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Test College <admissions@college.test>',
  MEDIA_ADDRESS: '127.0.0.1',
};

const INVALID_SETTINGS = [
  ['TOKEN_SECRET', '0123456789abcdef'],
  ['TOKEN_SECRET', `${'a'.repeat(63)}b`],
  ['TOKEN_SECRET', '0123456789abcdef'.repeat(4)],
  ['TOKEN_SECRET', 'change-me-before-going-to-production'],
  ['METRICS_TOKEN', 'metrics'],
  ['PUBLIC_URL', 'http://college.test'],
  ['PUBLIC_URL', 'college.test'],
  ['DATABASE_URL', 'mysql://localhost/larkway'],
  ['SMTP_URL', 'mail.college.test:587'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['MEDIA_ADDRESS', 'college.test'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
];

for (const name of Object.keys(REQUIRED_SETTINGS)) {
  test(`names a missing ${name}`, () => {
    const environment = { ...REQUIRED_SETTINGS, [name]: undefined };
    assert.throws(() => readConfig(environment), { message: `${name} is not set.` });
  });
}

for (const [name, value] of INVALID_SETTINGS) {
  test(`refuses ${name}=${value} in one line`, () => {
    const environment = { ...REQUIRED_SETTINGS, [name]: value };
    assert.throws(() => readConfig(environment), { message: new RegExp(`^${name} must .+$`) });
  });
}

test('an empty setting takes its default', () => {
  assert.equal(readConfig({ ...REQUIRED_SETTINGS, PORT: '' }).port, 4000);
});

test('reads a list of trusted proxies', () => {
  const config = readConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: 'loopback, 10.0.0.0/24' });
  assert.deepEqual(config.trustedProxies, ['loopback', '10.0.0.0/24']);
});
