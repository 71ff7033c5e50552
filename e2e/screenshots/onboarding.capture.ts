import { test } from './fixtures.ts';

test('onboarding', async ({ startCapture }) => {
  const { app, screenshots, t, device, page } = await startCapture();
  await screenshots.captureState('onboarding-start', app.getButton(t('onboarding.begin')));

  await page.getByRole('link').click();
  await screenshots.captureState('onboarding-rules', app.getHeading(t('policies.title')));
  await app.getTab(t('policies.privacy.title')).click();
  await screenshots.captureState('onboarding-privacy', app.getHeading(t('policies.title')));
  await screenshots.captureState('onboarding-contact', app.getButton('operator@example.com'));
  await app.navigateBack();

  await device.failRequests();
  await app.pressButton(t('onboarding.begin'));
  await screenshots.captureState('onboarding-server-unreachable', page.getByRole('alert'));
  await device.suspendRequests();
  await app.pressButton(t('onboarding.begin'));
  await screenshots.captureState('onboarding-busy', page.getByRole('progressbar'));
  await device.restoreRequests();

  await screenshots.captureState('onboarding-codes', page.getByTestId('recovery-code'));
  await app.pressButton(t('common.copy'));
  await screenshots.captureState('onboarding-codes-copied', app.getButton(t('common.copied')));
  await app.pressButton(t('recoveryCode.confirmSaved'));
  await screenshots.captureState(
    'onboarding-location',
    app.getHeading(t('onboarding.locationTitle')),
  );

  await device.setPreviewSetting('locationPromptAnswer', 'denied');
  await app.pressButton(t('common.continue'));
  await app.openTab('write');
  await app.pressButton(t('region.title'));
  await screenshots.captureState('write-region-location-off', app.getText(t('region.locationOff')));
});

test('recover', async ({ startCapture, content }) => {
  const { app, screenshots, t, device, page } = await startCapture();
  const field = app.getField(t('recoveryCode.label'));
  await app.pressButton(t('onboarding.recover'));
  await screenshots.captureState('recover-empty', field);

  await app.submitRecoveryCode('9XTD-4HPA');
  await screenshots.captureState('recover-malformed', app.getText(t('recover.malformed')));
  await screenshots.captureWithKeyboard('recover-keyboard', field);

  await device.failRequests();
  await app.submitRecoveryCode(content.demo.recoveryCode);
  await screenshots.captureState(
    'recover-server-unreachable',
    app.getText(t('errors.server_unreachable')),
  );
  await device.restoreRequests();

  await app.submitUnknownRecoveryCodes(1);
  await screenshots.captureState('recover-not-recognised', page.getByRole('alert'));
  await app.submitUnknownRecoveryCodes(4);
  await screenshots.captureState('recover-locked', page.getByRole('button', { disabled: true }));
});
