import { test } from './fixtures.ts';

test('records, calendar and the write queue', async ({ startCapture, demoTraveler, content }) => {
  const { app, screenshots, t, device, page } = await startCapture(demoTraveler);
  const firstCard = app.getButton(content.demo.ownVeiledLine);
  await app.openTab('records');
  await screenshots.captureState('records-mine', firstCard);

  for (const segment of ['saved', 'observed'] as const) {
    await app.getTab(t(`records.segments.${segment}`)).click();
    await screenshots.captureState(
      `records-${segment}`,
      page.getByTestId('record-list').getByRole('button'),
    );
  }

  const searchField = app.getField(t('records.search'));
  await app.searchRecords(content.nickname);
  await screenshots.captureState(
    'records-search-no-results',
    app.getHeading(t('records.noMatches')),
  );
  await searchField.fill(content.demo.searchText);
  await screenshots.captureState('records-search-results', firstCard);
  await screenshots.captureWithKeyboard('records-search-keyboard', searchField);
  await app.pressButton(t('records.closeSearch'));

  await app.pressButton(t('calendar.title'));
  await app.getHeading(t('calendar.title')).waitFor();
  await firstCard.waitFor();
  await screenshots.captureState('calendar-month', app.getButton(t('calendar.previousMonth')));
  await app.scrollListTo('calendar-list', app.getHeading(t('calendar.earlier')));
  await screenshots.captureState(
    'calendar-earlier-moons',
    app.getText(t('calendar.moonsAgo', { count: 1 })),
  );
  await app.navigateBack();

  await device.disconnectNetwork();
  await app.postLog(content.refusedLine, 'public');
  await app.postLog(content.secondLine, 'public');
  await screenshots.captureToast('write-queued', t('write.queued'));
  await screenshots.captureState('records-unsent-rows', app.getButton(content.secondLine));
  await app.pressButton(content.secondLine);
  await screenshots.captureState('records-unsent-sheet', app.getButton(t('outbox.discard')));
  await app.pressButton(t('common.cancel'));

  await device.reconnectNetwork();
  await app.getText(t('outbox.refused')).waitFor();
  await app.getText(t('outbox.waiting')).waitFor({ state: 'hidden' });
  // Mounting the list again reloads the thumbnails that failed while offline.
  await app.getTab(t('records.segments.saved')).click();
  await app.getTab(t('records.segments.mine')).click();
  await screenshots.captureState(
    'records-refused-row',
    app.getText(t('errors.moderation_rejected')),
  );
  await app.pressButton(content.refusedLine);
  await screenshots.captureState('records-refused-sheet', app.getButton(t('outbox.makePrivate')));
});

test('records paging', async ({ startCapture, demoTraveler, content }) => {
  for (const text of content.comments) {
    await demoTraveler.createLog(text, { region: content.region, visibility: 'private' });
  }
  const { app, screenshots, t, device, page } = await startCapture(demoTraveler);
  const nextPageGlob = '/records/mine*cursor=*';
  await device.failRequests(nextPageGlob);
  await app.openTab('records');
  await app.scrollListTo('record-list', app.getText(t('common.loadMoreFailed')));
  await screenshots.captureState(
    'records-loading-more-failed',
    app.getText(t('common.loadMoreFailed')),
  );
  await device.suspendRequests(nextPageGlob);
  await app.getButton(t('common.retry')).last().click();
  await screenshots.captureState('records-loading-more', page.getByRole('progressbar'));
});

test('records swipe', async ({ startCapture, traveler, content }) => {
  await traveler.createLog(content.secondLine, { region: content.region, visibility: 'private' });
  await traveler.createLog(content.line, { region: content.region });
  const { app, screenshots, t, page } = await startCapture(traveler);
  await app.openTab('records');
  await app.swipeCardLeft(content.line);
  await screenshots.captureState('records-swipe-actions', page.getByText(t('common.delete')));
});
