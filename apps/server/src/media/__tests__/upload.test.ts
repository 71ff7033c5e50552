import { mkdir, rm } from 'node:fs/promises';
import { request } from 'node:http';

import { MAX_PHOTO_BYTES } from '@moonline/domain';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';

import { allowBrowserPreview } from '../../../dev/cors.ts';
import { buildPhotoForm, createImage, runConcurrently } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi({ middleware: [allowBrowserPreview] });
const jpeg = await createImage(800, 800).jpeg().toBuffer();
const png = await createImage(800, 800).png().toBuffer();

async function uploadAndDownload(bytes: Buffer) {
  const traveler = await api.createTraveler();
  return traveler.sendRequest('GET', await traveler.uploadPhoto(bytes));
}

async function sendPhoto(bytes: Buffer) {
  return (await api.createTraveler()).sendRequest('POST', '/media', buildPhotoForm(bytes));
}

test('serves a PNG upload as a privately cached JPEG', async () => {
  const { headers } = await uploadAndDownload(png);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private',
  });
});

test.each([
  [3200, 1600, { width: 1600, height: 800 }],
  [300, 200, { width: 300, height: 200 }],
])('stores %i × %i pixels as %j', async (width, height, expectedSize) => {
  const { bytes } = await uploadAndDownload(await createImage(width, height).jpeg().toBuffer());

  expect(await sharp(bytes).metadata()).toMatchObject(expectedSize);
});

test('turns a photo upright', async () => {
  const input = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { bytes } = await uploadAndDownload(input);

  expect(await sharp(bytes).metadata()).toMatchObject({ width: 20, height: 40 });
});

test('removes metadata of every kind', async () => {
  const input = await createImage()
    .withExif({ IFD0: { Artist: 'private-marker' }, IFD3: { GPSLatitude: '37/1 33/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">private-marker</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

  const { bytes } = await uploadAndDownload(Buffer.concat([input, Buffer.from('private-marker')]));

  const { exif, xmp, icc } = await sharp(bytes).metadata();
  expect({ exif, xmp, icc }).toEqual({});
  expect(bytes.includes('private-marker')).toBe(false);
});

test('accepts a file of exactly the size limit', async () => {
  expect((await sendPhoto(Buffer.concat([jpeg], MAX_PHOTO_BYTES))).status).toBe(201);
});

test.each([
  ['an empty file', Buffer.alloc(0), 415, 'photo_type_unsupported'],
  ['an SVG', Buffer.from('<svg width="9" height="9"/>'), 415, 'photo_type_unsupported'],
  ['a WebP', await createImage().webp().toBuffer(), 415, 'photo_type_unsupported'],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), 400, 'photo_invalid'],
  ['a truncated PNG', png.subarray(0, png.length / 2), 400, 'photo_invalid'],
  ['a bare signature', jpeg.subarray(0, 4), 400, 'photo_invalid'],
  ['one byte too many', Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1), 413, 'photo_too_large'],
  ['twice the size limit', Buffer.concat([jpeg], MAX_PHOTO_BYTES * 2), 413, 'photo_too_large'],
  ['over 50 megapixels', await createImage(7100, 7100).jpeg().toBuffer(), 413, 'photo_too_large'],
])('refuses %s', async (_name, bytes, expectedStatus, expectedErrorCode) => {
  const { status, errorCode } = await sendPhoto(bytes);

  expect([status, errorCode]).toEqual([expectedStatus, expectedErrorCode]);
});

test('refuses a form whose photo field is text', async () => {
  const form = new FormData();
  form.set('photo', '[object Object]');

  const response = await (await api.createTraveler()).sendRequest('POST', '/media', form);

  expect(response).toMatchObject({ status: 400, errorCode: 'invalid_request' });
});

test.each([0, 2])('refuses a form with %i photos', async (photoCount) => {
  const form = new FormData();
  for (let index = 0; index < photoCount; index++) {
    form.append('photo', new Blob([jpeg]), 'photo.jpg');
  }

  const response = await (await api.createTraveler()).sendRequest('POST', '/media', form);

  expect(response).toMatchObject({ status: 400, errorCode: 'invalid_request' });
});

test('refuses a body that is not a form', async () => {
  const response = await (await api.createTraveler()).sendRequest('POST', '/media', { photo: '' });

  expect(response).toMatchObject({ status: 415, errorCode: 'unsupported_media_type' });
});

test.each([
  [MAX_PHOTO_BYTES, 201],
  [MAX_PHOTO_BYTES * 2, 413],
])('answers a chunked upload of %i bytes with %i', async (byteCount, expectedStatus) => {
  const { body, headers } = new Response(buildPhotoForm(Buffer.concat([jpeg], byteCount)));

  const response = await (
    await api.createTraveler()
  ).sendRawRequest('/media', {
    method: 'POST',
    headers: Object.fromEntries(headers),
    body,
    duplex: 'half',
  });

  expect(response.status).toBe(expectedStatus);
});

describe('uploads that stall before their last byte', () => {
  async function startStalledUpload() {
    const { token } = await api.createTraveler();
    const upload = request(`${api.baseUrl}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
        'Content-Length': MAX_PHOTO_BYTES,
      },
    });
    // Destroying the request emits an error.
    upload.on('error', () => undefined);
    onTestFinished(() => void upload.destroy());
    await new Promise((resolve) => upload.write(Buffer.alloc(MAX_PHOTO_BYTES - 1), resolve));
  }

  test('delay no other upload', async () => {
    await runConcurrently(3, startStalledUpload);

    expect((await sendPhoto(jpeg)).status).toBe(201);
  });

  test('have no file that a crash could leave behind', async () => {
    await startStalledUpload();

    await expect.poll(api.listPhotoFiles).toEqual([]);
  });
});

test('answers 503 and keeps no row when the store cannot be written', async () => {
  const directory = api.storageEnvironment.MEDIA_DIRECTORY;
  await rm(directory, { recursive: true });
  onTestFinished(() => mkdir(directory));

  const response = await sendPhoto(jpeg);

  expect(response).toMatchObject({ status: 503, errorCode: 'media_unavailable' });
  expect(await api.queryRows('select id from photos')).toEqual([]);
});
