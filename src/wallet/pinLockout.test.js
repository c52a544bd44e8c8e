import { createFakePlatform } from '../../test/fakePlatform';
import { createTestVault, TEST_PIN } from '../../test/wallet';

const WRONG_PIN = '000000';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let platform;
let vault;

beforeEach(async () => {
  jest.useFakeTimers();
  platform = createFakePlatform();
  vault = createTestVault(platform);
  await vault.createDataKey(TEST_PIN);
});

async function enterWrongPins(count) {
  for (let index = 0; index < count; index += 1) {
    await vault.unlockWithPin(WRONG_PIN);
  }
}

test('accepts the right PIN after four wrong ones', async () => {
  await enterWrongPins(4);

  expect(await vault.unlockWithPin(TEST_PIN)).not.toBeNull();
});

test('resets the count after the right PIN', async () => {
  await enterWrongPins(4);
  await vault.unlockWithPin(TEST_PIN);

  expect(await vault.getLockoutStatus()).toEqual({ failureCount: 0, remainingMs: 0 });
});

test('refuses the right PIN for exactly 60 seconds after five wrong ones', async () => {
  jest.advanceTimersByTime(YEAR_MS);
  await enterWrongPins(5);

  jest.advanceTimersByTime(59_999);
  expect(await vault.unlockWithPin(TEST_PIN)).toBeNull();
  jest.advanceTimersByTime(1);
  expect(await vault.unlockWithPin(TEST_PIN)).not.toBeNull();
});

test('locks out again after the sixth wrong PIN', async () => {
  await enterWrongPins(5);
  jest.advanceTimersByTime(60_000);

  await enterWrongPins(1);

  expect(await vault.getLockoutStatus()).toEqual({ failureCount: 6, remainingMs: 60_000 });
});

test('checks only five of many concurrent attempts', async () => {
  const pins = [...Array(5).fill(WRONG_PIN), TEST_PIN];

  const results = await Promise.all(pins.map(pin => vault.unlockWithPin(pin)));

  expect(results.at(-1)).toBeNull();
});

test('restarts the lockout when the app restarts', async () => {
  await enterWrongPins(5);
  jest.advanceTimersByTime(30_000);

  expect(await createTestVault(platform).getLockoutStatus()).toEqual({ failureCount: 5, remainingMs: 60_000 });
});

test('does not skip the lockout when the clock moves forward', async () => {
  await enterWrongPins(5);

  jest.setSystemTime(Date.now() + YEAR_MS);

  expect(await vault.unlockWithPin(TEST_PIN)).toBeNull();
});

test('ends the lockout after a restart with the clock moved back', async () => {
  await enterWrongPins(5);
  jest.setSystemTime(Date.now() - YEAR_MS);
  const restartedVault = createTestVault(platform);

  jest.advanceTimersByTime(60_000);

  expect(await restartedVault.unlockWithPin(TEST_PIN)).not.toBeNull();
});

test('does not check a PIN when the attempt cannot be counted', async () => {
  platform.secureStorage.setItem.mockRejectedValue(new Error('Storage is full'));

  await expect(vault.unlockWithPin(TEST_PIN)).rejects.toThrow('Storage is full');
});
