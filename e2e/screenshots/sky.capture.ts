import { test } from './fixtures.ts';

test('sky, activity and log-detail of the demo feed', async ({
  startCapture,
  demoTraveler,
  content: { demo },
}) => {
  const { app, screenshots, t, device, page } = await startCapture(demoTraveler);
  await app.getVeiledCards().first().waitFor();
  await screenshots.captureState('sky-cards', app.getButton(t('sky.unreadActivity')));

  await app.pressButton(t('sky.unreadActivity'));
  await screenshots.captureState('activity-unread', app.getButton(t('activity.unread')));
  await app.navigateBack();
  await app.pressButton(t('activity.title'));
  await screenshots.captureState(
    'activity-read',
    app.getButton(t('activity.friend_request', { code: demo.requesterCode })),
  );
  await app.navigateBack();

  await app.pressButton(t('sky.findOldest'));
  await screenshots.captureState('sky-oldest-veiled', app.getText(t('observe.oldest')));
  await app.pressButton(t('common.notNow'));

  await app.scrollListTo('feed-list', app.getButton(demo.observedLine));
  await app.pressButton(demo.observedLine);
  await app.getButton(t('comments.actions')).first().waitFor();
  await screenshots.captureState('log-detail-observed', app.getText(demo.observedLine));
  await app.navigateBack();

  await app.scrollListTo('feed-list', app.getButton(demo.friendLine));
  await screenshots.captureState('sky-friends-card', app.getButton(demo.friendLine));
  await app.pressButton(demo.friendLine);
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await screenshots.captureState('log-detail-friends', app.getButton(t('log.actions')));
  await app.navigateBack();

  await app.scrollListTo('feed-list', app.getButton(demo.photoLine));
  await screenshots.captureState('sky-photo-marker', app.getButton(demo.photoLine));
  await device.failRequests('/media/*');
  await app.pressButton(demo.photoLine);
  await screenshots.captureState('log-detail-photo-failed', app.getButton(t('photo.loadFailed')));
  await device.suspendRequests('/media/*');
  await app.pressButton(t('photo.loadFailed'));
  await screenshots.captureState('log-detail-photo-loading', page.locator('[aria-busy="true"]'));
  await device.restoreRequests();
  await screenshots.captureState(
    'log-detail-photo',
    app.getButton(demo.photoDescription).locator('img'),
  );
  await app.pressButton(demo.photoDescription);
  await screenshots.captureState(
    'log-detail-photo-full-screen',
    page.getByRole('img', { name: demo.photoDescription }),
  );

  await device.restartApp();
  const musicCard = page.getByRole('button', { name: t('log.hasMusic') });
  await app.scrollListTo('feed-list', musicCard);
  await screenshots.captureState('sky-music-marker', musicCard);
  await musicCard.click();
  await screenshots.captureState('log-detail-music', app.getButton(t('music.listen')));
});

test('sky observation', async ({ startCapture, server, traveler, content }) => {
  const [author, otherObserver] = await server.createTravelers(2);
  const observedLog = await author.createLog(content.line, { region: content.region });
  const deletedLog = await author.createLog(content.secondLine, { region: content.region });
  const { app, screenshots, t, device, page } = await startCapture(traveler);

  await app.getVeiledCards().first().click();
  await screenshots.captureState('sky-observe-prompt', app.getHeading(t('observe.title')));
  await device.disconnectNetwork();
  await app.pressButton(t('observe.open'));
  await screenshots.captureState('sky-observe-offline', app.getText(t('errors.offline')));
  await device.failRequests('/logs/*/observe');
  await device.reconnectNetwork();
  await app.pressButton(t('observe.open'));
  await screenshots.captureState('sky-observe-failed', app.getText(t('errors.server_unreachable')));
  await device.suspendRequests('/logs/*/observe');
  await app.pressButton(t('observe.open'));
  await screenshots.captureState('sky-observe-busy', page.getByRole('progressbar'));

  await author.deleteLog(deletedLog);
  await device.restoreRequests();
  await screenshots.captureToast('sky-log-gone', t('observe.unavailable'));

  await app.getVeiledCards().click();
  await otherObserver.observeLog(observedLog);
  await app.pressButton(t('observe.open'));
  await screenshots.captureToast('sky-observed-by-another', t('observe.alreadyObserved'));
});
