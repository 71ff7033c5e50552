import { test } from './fixtures.ts';

test('traveler, friends and blocked', async ({ startCapture, demoTraveler, content }) => {
  const code = content.demo.friendCode;
  const { app, screenshots, t, device } = await startCapture(demoTraveler);
  const codeField = app.getField(t('friends.codeLabel'));
  await app.openTab('traveler');
  await screenshots.captureState(
    'traveler-start',
    app.getText(t('traveler.requestCount', { count: 1 })),
  );
  await app.pressButton(t('friends.title'));
  await screenshots.captureState('friends-incoming', app.getButton(t('friends.accept')));

  for (const [state, typedCode, message] of [
    ['unknown-code', 'B4ZP', t('friends.unknownCode')],
    ['own-code', demoTraveler.code, t('errors.own_code')],
    ['malformed-code', 'B4', t('errors.code_malformed')],
  ]) {
    await codeField.fill(typedCode);
    await app.pressButton(t('friends.sendRequest'));
    await screenshots.captureState(`friends-${state}`, app.getText(message));
  }

  await codeField.fill('M2VD');
  await screenshots.captureWithKeyboard('friends-keyboard', codeField);
  await app.pressButton(t('friends.sendRequest'));
  await screenshots.captureToast(
    'friends-request-sent',
    t('friends.requestSent', { code: 'M2VD' }),
  );
  await app.pressButton(t('friends.accept'));
  await screenshots.captureToast(
    'friends-accepted',
    t('friends.accepted', { code: content.demo.requesterCode }),
  );
  await app.scrollListTo('friendship-list', app.getText(t('friends.waiting')));
  await screenshots.captureState('friends-sent', app.getText(t('friends.waiting')));

  await app.pressButton(t('friends.actions', { code }));
  await screenshots.captureState('friends-action-sheet', app.getButton(t('friends.remove')));
  await app.pressButton(t('friends.remove'));
  await screenshots.captureState(
    'friends-remove-confirm',
    app.getHeading(t('friends.removeTitle', { code })),
  );
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('friends.actions', { code }));
  await app.pressButton(t('block.action'));
  await screenshots.captureState(
    'friends-block-confirm',
    app.getHeading(t('block.codeTitle', { code })),
  );
  await app.pressButton(t('block.action'));
  await screenshots.captureToast('friends-blocked', t('block.done'));

  await app.navigateBack();
  await app.pressButton(t('blocked.title'));
  await screenshots.captureState('blocked-list', app.getButton(t('blocked.unblock')));
  await app.pressButton(t('blocked.unblock'));
  await screenshots.captureState(
    'blocked-unblock-confirm',
    app.getHeading(t('blocked.unblockTitle', { code })),
  );
  await device.disconnectNetwork();
  await app.pressButton(t('blocked.unblock'));
  await screenshots.captureState('blocked-unblock-offline', app.getText(t('errors.offline')));
});
