import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { api } from '../../api/api';
import { createRuntime } from '../../application/startup';
import { createI18n } from '../../i18n/createI18n';
import { readDocument, writeDocument } from '../documents';
import { readSecrets } from '../secrets';
import { SIGNED_OUT_SESSION } from '../sessionSlice';
import { DEFAULT_SETTINGS } from '../settingsSlice';
import { EMPTY_DRAFT, EMPTY_UNSENT_STATE } from '../unsentSlice';
import fixture from './storageVersion1.json';

// Phones hold documents like the fixture's. When a shape changes, migrate them and keep the fixture.
describe('version 1 documents', () => {
  async function openFixture() {
    const device = createFakeServices({ apiUrl: '' });
    for (const storageName of ['storage', 'secureStorage']) {
      for (const [key, document] of Object.entries(fixture[storageName])) {
        device[storageName].items.set(key, JSON.stringify(document));
      }
    }
    const runtime = await createRuntime(device, createI18n(device.locale));
    return { device, runtime, state: runtime.store.getState() };
  }

  // RTK Query starts a 60-second eviction timer for each restored entry.
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  test('open with the whole draft and outbox', async () => {
    const { state } = await openFixture();

    expect(state.unsent).toEqual(fixture.storage['moonline.unsent.7KQ2'].data);
  });

  test('open with every setting', async () => {
    const { state } = await openFixture();

    expect(state.settings).toEqual(fixture.storage['moonline.settings'].data);
  });

  test('open signed in, with the recovery code', async () => {
    const { device, state } = await openFixture();

    expect(state.session).toMatchObject({ travelerCode: '7KQ2', token: 'fixture-token' });
    expect((await readSecrets(device.secureStorage)).recoveryCode).toBe('9XTD-4HPA-W2NE-6RKB');
  });

  test('open with the cached lists', async () => {
    const { state } = await openFixture();

    const { data } = api.endpoints.listRecordPages.select({ segment: 'mine' })(state);
    expect(data.pages[0].items).toMatchObject([{ text: 'A sent line' }]);
  });

  test('have every field of the current state', async () => {
    const { state } = await openFixture();
    const listKeys = (object: object) => Object.keys(object).sort();

    expect([state.session, state.settings, state.unsent, state.unsent.draft].map(listKeys)).toEqual(
      [SIGNED_OUT_SESSION, DEFAULT_SETTINGS, EMPTY_UNSENT_STATE, EMPTY_DRAFT].map(listKeys),
    );
  });

  test('lose nothing when they are written back', async () => {
    const { device, runtime } = await openFixture();
    device.storage.items.clear();

    await runtime.saveState();

    const documents = [...device.storage.items].map(([key, json]) => [key, JSON.parse(json)]);
    expect(Object.fromEntries(documents)).toEqual(fixture.storage);
  });
});

test.each([
  ['a later version', '{"version":2,"data":{}}'],
  ['truncated JSON', '{"version":1,"da'],
])('readDocument rejects %s instead of reporting an absent key', async (_name, json) => {
  const storage = new FakeKeyValueStorage();
  storage.items.set('key', json);

  await expect(readDocument(storage, 'key')).rejects.toHaveProperty('errorCode', 'storage_failed');
});

test('writeDocument keeps the previous document instead of one too large to read back', async () => {
  const storage = new FakeKeyValueStorage();
  await writeDocument(storage, 'key', 'previous');

  await expect(writeDocument(storage, 'key', '달'.repeat(700_000))).rejects.toHaveProperty(
    'errorCode',
    'storage_failed',
  );

  expect(await readDocument(storage, 'key')).toBe('previous');
});
