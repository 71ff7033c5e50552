import { test } from './fixtures.ts';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('write animation', async ({ startCapture, traveler, content }) => {
  const { app, screenshots, t, page } = await startCapture(traveler);
  await app.writeDraft(content.line, 'private');
  await screenshots.captureAnimation('write-drift-away', {
    trigger: app.getButton(t('write.post')),
    evidence: page.getByTestId('submit-animation'),
    elapsedMs: 520,
  });
});

test('voyage launch', async ({ startCapture, traveler }) => {
  await traveler.createNumberedLogs(10);
  const { app, screenshots, t } = await startCapture(traveler);
  await app.openTab('voyage');
  await screenshots.captureState('voyage-window-open', app.getButton(t('voyage.launch')));
  await screenshots.captureAnimation('voyage-launching', {
    trigger: app.getButton(t('voyage.launch')),
    evidence: app.getHeading(t('planets.mars')),
    elapsedMs: 800,
  });
});
