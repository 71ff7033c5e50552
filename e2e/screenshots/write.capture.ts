import { renderSeedPhoto } from '../../apps/server/dev/seed/photos.ts';
import { test } from './fixtures.ts';

test('write text', async ({ startCapture, traveler, content }) => {
  const { app, screenshots, t, device, page } = await startCapture(traveler);
  const field = app.getField(t('write.textLabel'));
  await app.openTab('write');
  await screenshots.captureState('write-empty', field);
  await app.pressButton(t('region.title'));
  await screenshots.captureState('write-region-sheet', app.getText(t('region.message')));
  await app.pressButton(t('common.done'));

  await app.writeDraft(content.line, 'public');
  await screenshots.captureWithKeyboard('write-keyboard', field);
  await device.waitUntilStored('"visibility":"public"');
  await device.restartApp();
  await app.openTab('write');
  await screenshots.captureState('write-restored-draft', app.getText(`${content.line.length}/140`));

  await field.fill(content.paragraph.repeat(2).slice(0, 152));
  await screenshots.captureState('write-over-limit', page.getByText(/^15\d\/140$/));
  await field.fill(content.crisisLine);
  await screenshots.captureState('write-crisis-offer', app.getText(t('support.message')));
  await field.fill(content.refusedLine);
  await app.pressButton(t('write.post'));
  await screenshots.captureState(
    'write-refused-by-moderation',
    app.getText(t('errors.moderation_rejected')),
  );
});

test('write with a long region', async ({ startCapture, traveler, content }) => {
  const { app, screenshots, device, page } = await startCapture(traveler);
  await device.setAddress(content.longAddress);
  await app.openTab('write');
  await screenshots.captureState('write-long-region', page.getByText(content.longAddress.city));
});

test('write attachments', async ({ startCapture, traveler, content }) => {
  const { app, screenshots, t, device } = await startCapture(traveler);
  const photo = await renderSeedPhoto('city');
  await app.writeDraft(content.line, 'friends');

  await app.attachMusic('https://example.com/song');
  await screenshots.captureState('write-link-invalid', app.getText(t('music.acceptedForms')));
  await app.attachMusic('https://youtu.be/CvFH_6DNRCY');
  await screenshots.captureState('write-link-valid', app.getText(t('music.attached')));
  await screenshots.captureWithKeyboard('write-link-keyboard', app.getField(t('music.linkLabel')));
  await app.pressButton(t('music.remove'));

  await app.attachPhoto(Buffer.from('not an image'));
  await screenshots.captureState('write-photo-refused', app.getText(t('errors.photo_unreadable')));
  await app.attachPhoto(photo);
  await screenshots.captureState('write-photo-attached', app.getButton(t('photo.remove')));
  await device.suspendRequests('/media');
  await app.pressButton(t('write.post'));
  await screenshots.captureState('write-photo-uploading', app.getText(t('photo.uploading')));
  await device.restoreRequests();
  await app.getHeading(t('records.title')).waitFor();

  await app.writeDraft(content.line, 'friends');
  await device.setPreviewSetting('photoImportDelayMs', '600000');
  await app.attachPhoto(photo);
  await screenshots.captureState('write-photo-processing', app.getText(t('photo.processing')));
});
