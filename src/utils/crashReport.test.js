import { Mnemonic, hexlify } from 'ethers';
import fc from 'fast-check';
import { createCrashReport } from './crashReport';

const SEEDED = { seed: 1, numRuns: 50 };
const DEVICE = { model: 'Pixel 9', osName: 'android', osVersion: '16', appVersion: '1.0.0' };

function createReport(message) {
  return createCrashReport({ error: new Error(message), componentStack: '', device: DEVICE });
}

function generateBytes(length) {
  return fc.uint8Array({ minLength: length, maxLength: length });
}

test.each([
  ['an address', 20],
  ['a private key', 32],
])('removes %s', (_name, byteCount) => {
  const property = fc.property(generateBytes(byteCount), fc.constantFrom('0x', ''), (bytes, prefix) => {
    expect(createReport(`invalid argument ${prefix}${hexlify(bytes).slice(2)}`).message).toBe('invalid argument […]');
  });
  fc.assert(property, SEEDED);
});

test('removes a recovery phrase with any separator', () => {
  const property = fc.property(
    generateBytes(16),
    fc.constantFrom(' ', ',', '", "', '\n', ' 7. '),
    (entropy, separator) => {
      const words = Mnemonic.entropyToPhrase(entropy).split(' ');
      expect(createReport(words.join(separator)).message).not.toMatch(/[a-z]/);
    },
  );
  fc.assert(property, SEEDED);
});

test.each(['1.5', '4,415.74', '1500000000000000000n', 'trader@example.com'])('removes the value %s', value => {
  expect(createReport(`unexpected ${value}`).message).toBe('unexpected […]');
});

test('keeps a message that holds no user data', () => {
  const message = "Cannot read property 'symbol' of undefined";

  expect(createReport(message).message).toBe(message);
});

test('reduces the stack to function names and positions', () => {
  const error = {
    name: 'Error',
    message: '',
    stack: 'Error: 1.5 ETH\n    at HomeScreen (address at /var/8F2A-77/main.jsbundle:1:4821)',
  };

  expect(createCrashReport({ error, componentStack: '', device: DEVICE }).stack).toBe('HomeScreen:1:4821');
});
