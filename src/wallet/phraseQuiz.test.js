import { Mnemonic } from 'ethers';
import fc from 'fast-check';
import { createPhraseQuiz } from './phraseQuiz';

const PROPERTY_OPTIONS = { seed: 1 };
const phraseArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 }).map(bytes => Mnemonic.entropyToPhrase(bytes));

test('asks for three different positions', () => {
  fc.assert(
    fc.property(phraseArbitrary, phrase => {
      const positions = createPhraseQuiz(phrase).map(question => question.position);

      expect(new Set(positions).size).toBe(3);
    }),
    PROPERTY_OPTIONS,
  );
});

test('offers the word at each position exactly once', () => {
  fc.assert(
    fc.property(phraseArbitrary, phrase => {
      for (const { position, choices } of createPhraseQuiz(phrase)) {
        expect(choices.filter(choice => choice === phrase.split(' ')[position - 1])).toHaveLength(1);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
