import { MOON_PHASES, parseText, TEXT_LIMITS } from '@moonline/domain';
import { expect, test } from 'vitest';

import { setUpTestApi } from '../../src/test-utils/testApi.ts';
import { scheduleLogs } from '../seed/schedule.ts';
import { seedDatabase } from '../seed/seedDatabase.ts';
import { TEST_LOGINS } from '../seed/travelers.ts';

const api = setUpTestApi();

test('creates the account of each printed recovery code', async () => {
  await seedDatabase(api.dependencies.config);

  for (const { code, recoveryCode } of TEST_LOGINS) {
    const session = await api.createClient().callApi('POST', '/auth/recover', { recoveryCode });
    expect(session.account.code).toBe(code);
  }
});

test('creates veiled and observed logs in every phase', async () => {
  await seedDatabase(api.dependencies.config);

  const rows = await api.queryRows(
    `select distinct moon_phase, observed_at is null from logs where visibility = 'public'`,
  );

  expect(rows).toHaveLength(MOON_PHASES.length * 2);
});

test('changes nothing on a second run', async () => {
  await seedDatabase(api.dependencies.config);
  const expectedRows = await api.queryRows('select * from logs order by id');

  await seedDatabase(api.dependencies.config);

  expect(await api.queryRows('select * from logs order by id')).toEqual(expectedRows);
});

test('shares only text that is within the limit', () => {
  const sharedLogs = scheduleLogs(new Date()).filter((log) => log.visibility !== 'private');

  expect(sharedLogs.filter((log) => !parseText(log.text, TEXT_LIMITS.sharedLog).isValid)).toEqual(
    [],
  );
});
