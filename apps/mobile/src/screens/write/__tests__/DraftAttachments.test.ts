import { screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test-utils/createDeferred';
import { createSignedInDevice } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  postLog,
  pressButton,
  queryButton,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderFromTab, renderTab } from '../../../test-utils/renderApp';
import { createTraveler } from '../../../test-utils/testTraveler';

const DESCRIPTION_LABEL = 'Photo description for screen readers';

describe('a photo', () => {
  test('is posted with its description and has a thumbnail in Records', async () => {
    const { traveler } = await renderFromTab('Write', 'Photo');
    await enterText(DESCRIPTION_LABEL, 'A wet street');

    await postLog('Rain again');

    expect(await findButton(/^Rain again.*Private, with a photo$/)).toBeOnTheScreen();
    expect(await traveler.listOwnLogs()).toMatchObject([{ photoDescription: 'A wet street' }]);
  });

  test('blocks Post while it is being prepared', async () => {
    const { device } = await renderTab('Write');
    await enterText('Your line', 'Rain again');
    device.photos.importDelay = createDeferred().promise;

    await pressButton('Photo');

    expect(screen.getByText('Preparing photo')).toBeOnTheScreen();
    expect(getButton('Post')).toBeDisabled();
  });

  test('shows progress while it uploads', async () => {
    await renderFromTab('Write', 'Photo');
    proxy.holdRequests('POST /media');

    await postLog('Rain again');

    expect(await screen.findByRole('progressbar', { name: 'Sending photo' })).toBeOnTheScreen();
  });

  test('is not attached when the picker is cancelled', async () => {
    const { device } = await renderTab('Write');
    device.photos.pickedPhotoUri = null;

    await pressButton('Photo');

    expect(queryButton('Remove photo')).not.toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    ['photo_unreadable', "This photo can't be read. Choose another."],
    ['photo_too_large', 'This photo is too large. Choose another.'],
  ] as const)('explains %s', async (errorCode, expectedMessage) => {
    const { device } = await renderTab('Write');
    device.photos.importErrorCode = errorCode;

    await pressButton('Photo');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('stays in the draft when the server cannot store it', async () => {
    const { device } = await renderFromTab('Write', 'Photo');
    proxy.respondWithError('POST /media', 503, 'media_unavailable');

    await postLog('Rain again');

    expect(await screen.findByText(/Photos can't be stored right now/)).toBeOnTheScreen();
    expect(getButton('Remove photo')).toBeOnTheScreen();
    expect(device.photos.storedFilenames.size).toBe(1);
  });

  test('is deleted from the phone when it is removed', async () => {
    const { device } = await renderFromTab('Write', 'Photo');

    await pressButton('Remove photo');

    await waitFor(() => expect(device.photos.storedFilenames.size).toBe(0));
  });

  test('is deleted from the phone when another replaces it', async () => {
    const { device } = await renderFromTab('Write', 'Photo');
    const [firstFilename] = device.photos.storedFilenames;

    await pressButton('Photo');

    await waitFor(() => expect(device.photos.hasPhoto(firstFilename)).toBe(false));
    expect(device.photos.storedFilenames.size).toBe(1);
  });

  test('is attached after Android restarted the app during the pick', async () => {
    const device = await createSignedInDevice(await createTraveler());
    device.photos.pendingPhotoUri = 'file:///picker/photo.jpg';

    await renderTab('Write', { device });

    expect(await findButton('Remove photo')).toBeOnTheScreen();
  });

  test('blocks Post while its description is too long', async () => {
    await renderFromTab('Write', 'Photo');
    await enterText('Your line', 'Rain again');

    await enterText(DESCRIPTION_LABEL, 'a'.repeat(141));

    expect(screen.getByText('141/140')).toBeOnTheScreen();
    expect(getButton('Post')).toBeDisabled();
  });
});

describe('a music link', () => {
  async function renderDraftWithLink(link: string) {
    const context = await renderFromTab('Write', 'Music');
    await enterText('Your line', 'Rain again');
    await enterText('YouTube link', link);
    return context;
  }

  test('to another site blocks Post and shows the accepted forms', async () => {
    await renderDraftWithLink('https://youtube.com.example.org/watch?v=abcdefghijk');

    expect(screen.getByText('Only YouTube links')).toBeOnTheScreen();
    expect(screen.getByText('youtube.com/watch?v=… or youtu.be/…')).toBeOnTheScreen();
    expect(getButton('Post')).toBeDisabled();
  });

  test('stops blocking Post when it is removed', async () => {
    await renderDraftWithLink('https://example.org');

    await pressButton('Remove link');

    expect(getButton('Post')).toBeEnabled();
  });

  test("is posted without the sharer's identifier", async () => {
    const { traveler } = await renderDraftWithLink(' youtu.be/abcdefghijk?si=sharer&t=42\n');
    await screen.findByText('This music will go with your line.');

    await pressButton('Post');

    await findButton(/Private, with music$/);
    expect(await traveler.listOwnLogs()).toMatchObject([
      { musicUrl: 'https://www.youtube.com/watch?v=abcdefghijk&t=42' },
    ]);
  });
});
