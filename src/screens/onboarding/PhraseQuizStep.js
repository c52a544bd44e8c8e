import { useState } from 'react';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { AppError } from '../../utils/errors';
import { createPhraseQuiz } from '../../wallet/phraseQuiz';
import { QuizQuestion } from './QuizQuestion';

/** The second step of a backup. Awaits `onPass()` after three right answers. `children` go below the primary button. */
export function PhraseQuizStep({ phrase, header, onPass, children }) {
  const [questions, setQuestions] = useState(() => createPhraseQuiz(phrase));
  const [choiceByPosition, setChoiceByPosition] = useState({});
  const isComplete = questions.every(({ position }) => choiceByPosition[position]);
  useCaptureBlock();

  const submit = useAsyncAction(async () => {
    const failedQuestion = questions.find(({ position, answer }) => choiceByPosition[position] !== answer);
    if (failedQuestion) {
      // New questions, so that the quiz cannot be passed by elimination.
      setQuestions(createPhraseQuiz(phrase));
      setChoiceByPosition({});
      throw new AppError(
        'wrong_answer',
        `Word ${failedQuestion.position} was wrong. Go back to check what you wrote, or try again.`,
      );
    }
    await onPass();
  });

  function handleSelect(position, choice) {
    submit.clearError();
    setChoiceByPosition({ ...choiceByPosition, [position]: choice });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ActionError error={submit.error} />
          {!isComplete && !submit.error && <FooterNote>Pick all 3 words to continue</FooterNote>}
          <Button label="Confirm backup" disabled={!isComplete} isLoading={submit.isRunning} onPress={submit.run} />
          {children}
        </>
      }
    >
      <Heading title="Check your backup" description="Pick these 3 words from what you wrote down." />
      {questions.map(({ position, choices }) => (
        <QuizQuestion
          key={position}
          position={position}
          choices={choices}
          value={choiceByPosition[position]}
          onChange={choice => handleSelect(position, choice)}
        />
      ))}
    </Screen>
  );
}
