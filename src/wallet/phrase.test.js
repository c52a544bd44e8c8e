import { HDNodeWallet, Mnemonic } from 'ethers';
import fc from 'fast-check';
import { deriveWallet, generatePhrase } from './phrase';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };
const PHRASE = 'test test test test test test test test test test test junk';

const phraseArbitrary = fc
  .constantFrom(16, 20, 24, 28, 32)
  .chain(length => fc.uint8Array({ minLength: length, maxLength: length }))
  .map(entropy => Mnemonic.entropyToPhrase(entropy));

test('derives the first account of the standard Ethereum path', () => {
  expect(deriveWallet(PHRASE).address).toBe('0xf39Fd6e51aad88F6F4ce6aB8827279cffFb92266');
});

test('accepts every BIP-39 length', () => {
  fc.assert(
    fc.property(phraseArbitrary, phrase => {
      expect(deriveWallet(phrase).privateKey).toBe(HDNodeWallet.fromPhrase(phrase).privateKey);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ignores case, separators and numbering', () => {
  const separatorArbitrary = fc.constantFrom(' ', ', ', '\r\n', '\t', '\u00a0', ' - ', ';', '\u200b');
  const formatArbitrary = fc.constantFrom(
    word => word.toUpperCase(),
    word => `“${word}”`,
    (word, index) => `${index + 1}. ${word}`,
    (word, index) => `${index + 1})${word}`,
    (word, index) => `${word} ${index + 1}`,
  );

  fc.assert(
    fc.property(phraseArbitrary, separatorArbitrary, formatArbitrary, (phrase, separator, formatWord) => {
      const text = `\ufeff${phrase.split(' ').map(formatWord).join(separator)}\n`;

      expect(deriveWallet(text).phrase).toBe(phrase);
    }),
    PROPERTY_OPTIONS,
  );
});

test('orders words copied from two columns by their numbers', () => {
  const phrase = Mnemonic.entropyToPhrase('0x0123456789abcdef0123456789abcdef');
  const words = phrase.split(' ');
  const rows = words.slice(0, 6).map((word, index) => `${index + 1} ${word} ${index + 7} ${words[index + 6]}`);

  expect(deriveWallet(rows.join('\n')).phrase).toBe(phrase);
});

test('names an unknown word by its position, without quoting it', () => {
  expect(() => deriveWallet(PHRASE.replace('junk', 'jnuk'))).toThrow(
    new Error('Word 12 isn’t in the English recovery word list.'),
  );
});

test.each([
  ['no words', '', 'invalid_word_count'],
  ['eleven words', PHRASE.replace('test ', ''), 'invalid_word_count'],
  ['a wrong checksum', PHRASE.replace('junk', 'test'), 'invalid_checksum'],
  ['a private key', 'ab'.repeat(32), 'not_a_phrase'],
  ['a megabyte of text', 'test '.repeat(200_000), 'phrase_too_long'],
])('rejects %s', (_, text, code) => {
  expect(() => deriveWallet(text)).toThrow(expect.objectContaining({ code }));
});

test('generates a valid 12-word phrase', () => {
  expect(deriveWallet(generatePhrase()).phrase.split(' ')).toHaveLength(12);
});

test('generates a different phrase each time', () => {
  expect(generatePhrase()).not.toBe(generatePhrase());
});
