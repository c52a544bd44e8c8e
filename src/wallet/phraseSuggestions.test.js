import { suggestCorrections } from './phraseSuggestions';

test('suggests the nearest word for a misspelling, and keeps the rest of the text', () => {
  const { corrections } = suggestCorrections('1. Orbit\n2. Vlevet\n3. canyon');

  expect(corrections).toContainEqual({ word: 'velvet', correctedText: '1. Orbit\n2. velvet\n3. canyon' });
});

test('reports a finished word that is unknown', () => {
  expect(suggestCorrections('orbit vlevet ').error.code).toBe('unknown_word');
});

test('completes the word being typed without reporting it', () => {
  const { error, corrections } = suggestCorrections('orbit velv');

  expect(error).toBeNull();
  expect(corrections[0]).toEqual({ word: 'velvet', correctedText: 'orbit velvet ' });
});

test('suggests nothing when every word is known', () => {
  expect(suggestCorrections('orbit velvet')).toEqual({ error: null, corrections: [] });
});
