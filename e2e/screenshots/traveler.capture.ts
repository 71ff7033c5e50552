import { readFile } from 'node:fs/promises';

import { SETTINGS_KEY } from '../../apps/mobile/src/store/storageKeys.ts';
import { colors } from '../../apps/mobile/src/theme/colors.ts';
import { getRepositoryPath } from '../support/paths.ts';
import { test } from './fixtures.ts';

test('traveler profile and recovery code', async ({ startCapture, traveler, content }) => {
  const { app, screenshots, t, page } = await startCapture(traveler);
  const nicknameField = app.getField(t('traveler.nickname'));
  await app.openTab('traveler');
  await nicknameField.fill(content.longNickname);
  await screenshots.captureState('traveler-nickname-too-long', page.getByRole('alert'));
  await nicknameField.fill(content.nickname);
  await screenshots.captureWithKeyboard('traveler-nickname-keyboard', nicknameField);
  await nicknameField.blur();
  await screenshots.captureToast('traveler-nickname-saved', t('traveler.nicknameSaved'));
  await screenshots.captureState('traveler-end', app.getButton(t('deleteAccount.action')));

  await app.pressButton(t('recoveryCode.show'));
  await screenshots.captureState(
    'traveler-recovery-code-confirm',
    app.getHeading(t('recoveryCode.showTitle')),
  );
  await app.pressButton(t('recoveryCode.showConfirm'));
  await screenshots.captureState('traveler-recovery-code-shown', page.getByTestId('recovery-code'));
  await app.pressButton(t('recoveryCode.replace'));
  await screenshots.captureState(
    'traveler-recovery-code-replace-confirm',
    app.getHeading(t('recoveryCode.replaceTitle')),
  );
  await app.pressButton(t('recoveryCode.replaceConfirm'));
  await screenshots.captureState(
    'traveler-recovery-code-replaced',
    app.getText(t('recoveryCode.newMessage')),
  );
});

test('traveler settings and app lock', async ({ startCapture, traveler }) => {
  const { app, screenshots, t, device, page } = await startCapture(traveler);
  await app.openTravelerItem(t('traveler.language'));
  await screenshots.captureState('traveler-language-sheet', page.getByRole('radio'));
  await app.pressButton(t('common.cancel'));

  await device.setPreviewSetting('notificationPermission', 'denied');
  await device.resumeApp();
  await app.pressButton(t('notifications.title'));
  await screenshots.captureState(
    'traveler-notifications-denied',
    app.getText(t('notifications.denied')),
  );
  await app.pressButton(t('common.close'));

  await device.failRequests('/account/export');
  await app.pressButton(t('export.action'));
  await screenshots.captureState('traveler-export-failed', page.getByRole('alert'));
  await device.suspendRequests('/account/export');
  await app.pressButton(t('common.retry'));
  await screenshots.captureState('traveler-export-progress', page.getByRole('progressbar'));
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('switchAccount.action'));
  await screenshots.captureState(
    'traveler-switch-account',
    app.getHeading(t('switchAccount.title')),
  );
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('deleteAccount.action'));
  await screenshots.captureState(
    'traveler-delete-confirm',
    app.getHeading(t('deleteAccount.title')),
  );
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('appLock.title'));
  await screenshots.captureState('traveler-app-lock', app.getText(t('appLock.message')));
  await app.pressButton(t('common.turnOn'));
  await app.getText(t('appLock.enabled')).waitFor();
  await device.setPreviewSetting('authenticationResult', 'failed');
  await device.resumeApp();
  await screenshots.captureState('app-lock-screen', app.getHeading(t('appLock.locked')));
});

test('app error and splash', async ({ startCapture }) => {
  const { app, screenshots, t, device, page } = await startCapture();
  await page.addInitScript((key) => localStorage.setItem(key, '{'), `storage.${SETTINGS_KEY}`);
  await device.restartApp();
  await screenshots.captureState('app-error-boundary', app.getButton(t('crash.restart')));

  // The system draws the splash screen, so this page reproduces it from its image and color.
  const icon = await readFile(getRepositoryPath('apps/mobile/assets/splashIcon.png'), 'base64');
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; background: ${colors.background}">
      <img src="data:image/png;base64,${icon}" style="margin: auto; width: 240px" />
    </body>`);
  await screenshots.captureState('app-splash', page.getByRole('img'));
});
