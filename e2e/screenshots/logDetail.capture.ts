import { test } from './fixtures.ts';

test("log-detail of another traveler's log", async ({
  startCapture,
  server,
  traveler,
  content,
}) => {
  const [author, ...commenters] = await server.createTravelers(content.comments.length + 1);
  const log = await author.createLog(content.line, { region: content.region });
  const { app, screenshots, t, device, page } = await startCapture(traveler);
  const commentField = app.getField(t('comments.placeholder'));

  await app.observeFirstLog();
  await screenshots.captureState('log-detail-no-comments', app.getText(t('comments.empty')));
  await app.pressButton(t('log.like'));
  await app.pressButton(t('log.save'));
  await screenshots.captureState('log-detail-liked-and-saved', app.getButton(t('log.saved')));

  await app.pressButton(t('log.actions'));
  await screenshots.captureState('log-detail-action-sheet', app.getButton(t('report.action')));
  await app.pressButton(t('report.action'));
  await app.selectOption(t('report.reasons.spam'));
  await screenshots.captureState('log-detail-report-sheet', app.getHeading(t('report.title')));
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('log.actions'));
  await app.pressButton(t('block.author'));
  await screenshots.captureState('log-detail-block-sheet', app.getHeading(t('block.title')));
  await app.pressButton(t('common.cancel'));

  for (const [index, text] of content.comments.entries()) {
    await commenters[index].createComment(log, text);
  }
  await device.resumeApp();
  await app.scrollListTo('comment-list', app.getText(content.comments[2]));
  await screenshots.captureState('log-detail-many-comments', app.getText(content.comments[2]));
  await commentField.fill(content.secondLine);
  await screenshots.captureWithKeyboard('log-detail-many-comments-keyboard', commentField);
  await app.getButton(t('comments.actions')).first().click();
  await screenshots.captureState('log-detail-comment-sheet', app.getButton(t('report.action')));
  await app.pressButton(t('common.cancel'));

  await device.suspendRequests('/logs/*/comments');
  await app.postComment(content.refusedLine);
  await screenshots.captureState('log-detail-comment-busy', page.getByRole('progressbar'));
  await device.restoreRequests();
  await screenshots.captureState(
    'log-detail-comment-refused',
    app.getText(t('errors.moderation_rejected')),
  );

  await commentField.clear();
  await device.disconnectNetwork();
  await app.pressButton(t('log.unlike'));
  await screenshots.captureToast('log-detail-like-offline', t('errors.offline'));
  await app.postComment(content.secondLine);
  await screenshots.captureState('log-detail-comment-offline', page.getByRole('alert'));

  await author.deleteLog(log);
  await device.reconnectNetwork();
  await screenshots.captureState(
    'log-detail-no-longer-available',
    app.getHeading(t('log.unavailableTitle')),
  );
});

test('log-detail and edit of own logs', async ({ startCapture, server, traveler, content }) => {
  const { region } = content;
  const longText = content.paragraph.repeat(30).slice(0, 1997).trimEnd().padEnd(2000, '.');
  await traveler.createLog(longText, { region, visibility: 'private' });
  const hiddenLog = await traveler.createLog(content.secondLine, { region });
  for (const reporter of await server.createTravelers(3)) {
    await reporter.reportLog(await reporter.observeLog(hiddenLog));
  }
  await traveler.createLog(content.line, { region });
  const { app, screenshots, t } = await startCapture(traveler);

  await app.openOwnLog(content.line);
  await screenshots.captureState(
    'log-detail-own-veiled',
    app.getText(t('visibility.hints.public')),
  );
  await app.pressButton(t('log.actions'));
  await screenshots.captureState('log-detail-own-action-sheet', app.getButton(t('edit.title')));
  await app.pressButton(t('logActions.changeVisibility'));
  await app.selectOption(t('visibility.friends'));
  await screenshots.captureState(
    'log-detail-visibility-sheet',
    app.getHeading(t('logActions.visibilityTitle')),
  );
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('log.actions'));
  await app.pressButton(t('common.delete'));
  await screenshots.captureState(
    'log-detail-delete-sheet',
    app.getHeading(t('logActions.deleteTitle')),
  );
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('log.actions'));
  await app.pressButton(t('edit.title'));
  const field = app.getField(t('write.textLabel'));
  await field.fill(content.line.slice(0, -1));
  await screenshots.captureWithKeyboard('edit-keyboard', field);
  await app.navigateBack();
  await screenshots.captureState('edit-discard-sheet', app.getHeading(t('edit.discardTitle')));
  await app.pressButton(t('edit.discard'));
  await app.getButton(t('log.actions')).waitFor();
  await app.navigateBack();

  await screenshots.captureState('records-hidden-row', app.getText(t('log.hidden')));
  await app.pressButton(content.secondLine);
  await screenshots.captureState('log-detail-hidden', app.getText(t('log.hiddenMessage')));
  await app.navigateBack();
  await app.pressButton(longText);
  await screenshots.captureState('log-detail-own-private-long', app.getButton(t('common.back')));
  await screenshots.captureState(
    'log-detail-own-private-long-end',
    app.getText(t('visibility.hints.private')),
  );
});
