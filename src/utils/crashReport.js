import { wordlists } from 'ethers';

const REDACTED = '[…]';
const MAX_NAME_LENGTH = 100;
const MAX_MESSAGE_LENGTH = 1000;
const MAX_FRAME_COUNT = 30;
const MIN_PHRASE_WORD_COUNT = 3;

// Any word with a digit, an @ or a long hexadecimal run: addresses, amounts, keys, codes, tokens and emails.
const SENSITIVE_WORD = /\d|@|[a-f]{8}/i;
const STACK_FRAME = /^\s*at (?:async )?([\w$.<>]{1,80}) \(.*?(:\d+:\d+)?\)$/;

function redactValues(text) {
  return text.replace(/\S+/g, word => (SENSITIVE_WORD.test(word) ? REDACTED : word));
}

/** Redacts every run of BIP-39 words, whatever separates them. */
function redactPhrases(text) {
  const isPhraseWord = (text.match(/[a-z]+/gi) ?? []).map(word => wordlists.en.getWordIndex(word.toLowerCase()) !== -1);
  const redactedIndexes = new Set();
  for (let start = 0; start + MIN_PHRASE_WORD_COUNT <= isPhraseWord.length; start += 1) {
    const run = isPhraseWord.slice(start, start + MIN_PHRASE_WORD_COUNT);
    if (run.every(Boolean)) run.forEach((_, offset) => redactedIndexes.add(start + offset));
  }
  let wordIndex = 0;
  return text.replace(/[a-z]+/gi, word => (redactedIndexes.has(wordIndex++) ? REDACTED : word));
}

function redactText(text, maxLength) {
  return redactValues(redactPhrases(String(text))).slice(0, maxLength);
}

/** Keeps each frame's function name and position. File paths go: on iOS they contain an installation id. */
function extractFrames(stack) {
  return (stack ?? '')
    .split('\n')
    .map(line => line.match(STACK_FRAME))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position = '']) => `${functionName}${position}`)
    .join('\n');
}

/** Builds the body of POST /crash-reports, without addresses, amounts, keys, phrases or a device id. */
export function createCrashReport({ error, componentStack, device }) {
  return {
    errorName: redactText(error.name, MAX_NAME_LENGTH),
    message: redactText(error.message, MAX_MESSAGE_LENGTH),
    stack: extractFrames(error.stack),
    componentStack: extractFrames(componentStack),
    appVersion: device.appVersion,
    platform: device.osName,
    osVersion: device.osVersion,
    deviceModel: device.model,
  };
}
