import { HDNodeWallet, LangEn, Mnemonic, randomBytes } from 'ethers';
import { AppError } from '../utils/errors';

const MAX_PHRASE_LENGTH = 1000;
const VALID_WORD_COUNTS = [12, 15, 18, 21, 24];
const TWELVE_WORD_ENTROPY_BYTES = 16;
const NUMBERED_WORD_PATTERN = /(?:(\d+)[^\d\p{L}]*)?([\p{L}\p{M}]+)/gu;

export function normalizePhraseText(text) {
  return text.normalize('NFKD').toLowerCase();
}

/**
 * Returns the lowercase words of `text`, without separators and numbering. A complete numbering decides the order,
 * because text copied from a two-column layout reads "1 7 2 8 …".
 */
function splitPhrase(text) {
  const matches = [...normalizePhraseText(text).matchAll(NUMBERED_WORD_PATTERN)];
  const wordsByPosition = new Map(matches.map(([, position, word]) => [Number(position), word]));
  const numberedWords = matches.map((_, index) => wordsByPosition.get(index + 1));
  return numberedWords.every(Boolean) ? numberedWords : matches.map(([, , word]) => word);
}

function findTextError(text) {
  if (text.length > MAX_PHRASE_LENGTH) {
    return new AppError('phrase_too_long', 'This text is too long to be a recovery phrase.');
  }
  if (/[0-9a-f]{40}/i.test(text)) {
    return new AppError('not_a_phrase', 'This looks like a private key or an address, not a recovery phrase.');
  }
  return null;
}

/**
 * Checks what can be checked in an incomplete phrase. Returns `{ words, unknownIndex, error }`, where `unknownIndex`
 * is that of the first word outside the English BIP-39 list, or -1.
 */
export function inspectPhrase(text) {
  const textError = findTextError(text);
  if (textError) {
    return { words: [], unknownIndex: -1, error: textError };
  }
  const words = splitPhrase(text);
  const unknownIndex = words.findIndex(word => LangEn.wordlist().getWordIndex(word) === -1);
  if (unknownIndex === -1) {
    return { words, unknownIndex, error: null };
  }
  const message = `Word ${unknownIndex + 1} isn’t in the English recovery word list.`;
  return { words, unknownIndex, error: new AppError('unknown_word', message) };
}

function parsePhrase(text) {
  const { words, error } = inspectPhrase(text);
  if (error) {
    throw error;
  }
  if (!VALID_WORD_COUNTS.includes(words.length)) {
    throw new AppError('invalid_word_count', `A phrase has 12, 15, 18, 21 or 24 words. This one has ${words.length}.`);
  }
  const phrase = words.join(' ');
  if (!Mnemonic.isValidMnemonic(phrase)) {
    throw new AppError('invalid_checksum', 'These words don’t form a valid phrase. Check each word and their order.');
  }
  return phrase;
}

/** Returns `{ address, privateKey, phrase }` for the first account (m/44'/60'/0'/0/0) of the phrase in `text`. */
export function deriveWallet(text) {
  const phrase = parsePhrase(text);
  const { address, privateKey } = HDNodeWallet.fromPhrase(phrase);
  return { address, privateKey, phrase };
}

export function generatePhrase() {
  return Mnemonic.entropyToPhrase(randomBytes(TWELVE_WORD_ENTROPY_BYTES));
}
