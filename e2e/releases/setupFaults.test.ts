import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { startFakeQpay } from '@avdar/dev/fakes/qpay/index';
import { createTestDatabase } from '@avdar/dev/testing/index';
import { startServerProcess } from '@avdar/dev/testing/serverProcess';

let qpay;
let testDatabase;

beforeAll(async () => {
  qpay = await startFakeQpay();
  testDatabase = await createTestDatabase();
});
afterAll(() => Promise.all([qpay.close(), testDatabase.drop()]));

/** `messagePattern` must match the whole error output, so a stack trace fails it. */
async function expectStartFailure(environment, messagePattern) {
  const { databaseUrl } = testDatabase;
  await expect(
    startServerProcess({ databaseUrl, qpay, environment }).then(server =>
      server.stop(),
    ),
  ).rejects.toThrow(
    new RegExp(`^server exited with code 1: ${messagePattern.source}$`),
  );
}

test.each([
  [
    'missing and invalid settings',
    { TRUSTED_PROXIES: 'nginx', QPAY_PASSWORD: '' },
    /Correct these settings.*\n {2}TRUSTED_PROXIES.*IP address.*\n {2}QPAY_PASSWORD: missing/,
  ],
  [
    'unreachable PostgreSQL',
    {
      DATABASE_URL: `postgresql:///avdar?host=${encodeURIComponent(import.meta.dirname)}`,
    },
    /Cannot connect to PostgreSQL .*DATABASE_URL\./,
  ],
  [
    'a missing website build',
    { WEBSITE_DIRECTORY: 'missing' },
    /No website in .*"npm run build"\./,
  ],
  [
    'a media directory that cannot be created',
    { MEDIA_DIRECTORY: 'website/index.html' },
    /.*MEDIA_DIRECTORY must be a writable directory\./,
  ],
])('the production server names %s', (_name, environment, messagePattern) =>
  expectStartFailure(environment, messagePattern),
);

test('the production server names a port in use', () =>
  expectStartFailure(
    { PORT: new URL(qpay.credentials.baseUrl).port },
    /Port \d+ is already in use\..*/,
  ));

test('the production server names a pending migration', async () => {
  const emptyDatabase = await createTestDatabase('template0');
  onTestFinished(emptyDatabase.drop);
  await expectStartFailure(
    { DATABASE_URL: emptyDatabase.databaseUrl },
    /The database lacks migration 0001_foundation\. Run "npm run migrate"\./,
  );
});
