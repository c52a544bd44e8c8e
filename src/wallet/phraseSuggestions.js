import { LangEn } from 'ethers';
import { distance } from 'fastest-levenshtein';
import { inspectPhrase, normalizePhraseText } from './phrase';

const WORD_LIST_SIZE = 2048;
// BIP-39 words are unique in their first four letters, which is all that metal backups record.
const UNIQUE_PREFIX_LENGTH = 4;
const MAX_EDIT_DISTANCE = 2;
const MAX_SUGGESTION_COUNT = 3;
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const TRAILING_LETTER_PATTERN = /\p{L}$/u;

/** Returns the listed words that `word` may stand for: completions first, then the nearest spellings. */
function suggestWords(word) {
  const listedWords = Array.from({ length: WORD_LIST_SIZE }, (_, index) => LangEn.wordlist().getWord(index));
  const completions = listedWords.filter(candidate => candidate.startsWith(word.slice(0, UNIQUE_PREFIX_LENGTH)));
  const nearestWords = listedWords
    .filter(candidate => distance(word, candidate) <= MAX_EDIT_DISTANCE)
    .sort((first, second) => distance(word, first) - distance(word, second));
  return [...new Set([...completions, ...nearestWords])].slice(0, MAX_SUGGESTION_COUNT);
}

function replaceWord(text, word, replacement) {
  return text.replace(WORD_PATTERN, match => (normalizePhraseText(match) === word ? replacement : match));
}

/**
 * Returns `{ error, corrections: [{ word, correctedText }] }` for the first unknown word of a phrase being typed.
 * An unfinished last word gets corrections but no error.
 */
export function suggestCorrections(text) {
  const { words, unknownIndex, error } = inspectPhrase(text);
  if (unknownIndex === -1) {
    return { error, corrections: [] };
  }
  const isUnfinished = unknownIndex === words.length - 1 && TRAILING_LETTER_PATTERN.test(text);
  const separator = isUnfinished ? ' ' : '';
  return {
    error: isUnfinished ? null : error,
    corrections: suggestWords(words[unknownIndex]).map(word => ({
      word,
      correctedText: replaceWord(text, words[unknownIndex], word) + separator,
    })),
  };
}
