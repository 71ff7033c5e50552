import { getLaunchThreshold, PLANETS } from '@moonline/domain';

import { test } from './fixtures.ts';

test('voyage stages', async ({ startCapture, traveler }) => {
  const { app, screenshots, t, device } = await startCapture(traveler);
  await app.openTab('voyage');
  await app.getHeading(t('planets.earth')).waitFor();
  let totalLogCount = 0;

  for (const planet of PLANETS) {
    const launchThreshold = getLaunchThreshold(planet);
    const logCount = (launchThreshold ?? 10) - 4;
    await traveler.createNumberedLogs(logCount, { visibility: 'private' });
    await device.resumeApp();
    await screenshots.captureState(
      `voyage-${planet}`,
      app.getText(t('voyage.totalLogCount', { count: totalLogCount + logCount })),
    );
    if (launchThreshold) {
      await traveler.createNumberedLogs(launchThreshold - logCount, { visibility: 'private' });
      await traveler.launchVoyage(planet);
      totalLogCount += launchThreshold;
    }
  }
});
