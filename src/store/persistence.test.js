import { createFakePlatform } from '../../test/fakePlatform';
import { createTestServices } from '../../test/services';
import { eventsReceived } from '../slices/connectionSlice';
import { appearanceChanged, selectAppearance } from '../slices/settingsSlice';
import { PERSISTED_FIELDS, SAVE_INTERVALS_MS } from './persistedFields';

const SETTINGS_KEY = 'koban.state.settings';

async function createPlatformWithDarkAppearance() {
  const { platform, store, persistence } = createTestServices();
  store.dispatch(appearanceChanged('dark'));
  await persistence.save();
  return platform;
}

test('every persisted field exists in its slice', () => {
  const state = createTestServices().store.getState();

  for (const [sliceName, fields] of Object.entries(PERSISTED_FIELDS)) {
    expect(Object.keys(state[sliceName])).toEqual(expect.arrayContaining(fields));
  }
});

test('restores saved fields after a restart', async () => {
  const { store, persistence } = createTestServices({ platform: await createPlatformWithDarkAppearance() });

  await persistence.restore();

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('rejects a save whose write fails', async () => {
  const { platform, persistence } = createTestServices();
  platform.storage.setItem.mockRejectedValue(new Error('disk full'));

  await expect(persistence.save()).rejects.toThrow('disk full');
});

test('writes a slice again after its write failed', async () => {
  const { platform, store, persistence } = createTestServices();
  store.dispatch(appearanceChanged('dark'));
  platform.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await Promise.allSettled([persistence.save(), persistence.save()]);

  expect(platform.storage.items.get(SETTINGS_KEY)).toContain('dark');
});

test('overwrites nothing while the stored state cannot be read', async () => {
  const platform = await createPlatformWithDarkAppearance();
  platform.storage.getItem.mockRejectedValue(new Error('database locked'));

  await expect(createTestServices({ platform }).persistence.save()).rejects.toThrow('database locked');

  expect(platform.storage.items.get(SETTINGS_KEY)).toContain('dark');
});

test('refuses state from a newer format version', async () => {
  const platform = createFakePlatform();
  platform.storage.items.set(SETTINGS_KEY, JSON.stringify({ version: 2, fields: {} }));

  await expect(createTestServices({ platform }).persistence.restore()).rejects.toMatchObject({
    code: 'unsupported_state_version',
  });
});

test('keeps a copy of a corrupt record and starts without it', async () => {
  const platform = createFakePlatform();
  platform.storage.items.set(SETTINGS_KEY, '{"version":1,"fie');

  await createTestServices({ platform }).persistence.save();

  expect(platform.storage.items.get(`${SETTINGS_KEY}.corrupt`)).toBe('{"version":1,"fie');
});

describe('a price tick', () => {
  let services;

  /** Resolves to the storage keys that the automatic save writes for a tick after `delayMs`. */
  async function dispatchTick(delayMs) {
    const { setItem } = services.platform.storage;
    jest.advanceTimersByTime(delayMs);
    setItem.mockClear();
    services.store.dispatch(
      eventsReceived([{ type: 'price', currency: 'USD', priceId: 'eth', price: 2900 + delayMs, change24h: 0 }]),
    );
    await jest.advanceTimersByTimeAsync(0);
    return setItem.mock.calls.map(([key]) => key);
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    services = createTestServices();
    await services.persistence.save();
    services.persistence.startAutoSave(jest.fn());
    await dispatchTick(0);
  });

  test('writes nothing within the save interval', async () => {
    expect(await dispatchTick(SAVE_INTERVALS_MS.prices - 1)).toEqual([]);
  });

  test('writes only the prices after the save interval', async () => {
    expect(await dispatchTick(SAVE_INTERVALS_MS.prices)).toEqual(['koban.state.prices']);
  });
});
