const QUESTION_COUNT = 3;
const CHOICE_COUNT = 4;

// The order protects no secret, so Math.random is sufficient.
function shuffleItems(items) {
  return items
    .map(item => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/**
 * Returns `[{ position, answer, choices }]` for three random positions of `phrase`, in ascending order.
 * The wrong choices come from the same phrase, so recognizing a word is not enough: the user needs the written order.
 */
export function createPhraseQuiz(phrase) {
  const words = phrase.split(' ');
  const wordIndexes = shuffleItems([...words.keys()])
    .slice(0, QUESTION_COUNT)
    .sort((first, second) => first - second);

  return wordIndexes.map(index => {
    const answer = words[index];
    const otherWords = [...new Set(words)].filter(word => word !== answer);
    const wrongChoices = shuffleItems(otherWords).slice(0, CHOICE_COUNT - 1);
    return { position: index + 1, answer, choices: shuffleItems([answer, ...wrongChoices]) };
  });
}
