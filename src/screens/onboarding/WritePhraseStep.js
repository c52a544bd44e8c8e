import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { PhraseGrid } from './PhraseGrid';

/** The first step of a backup. `children` go below the primary button. */
export function WritePhraseStep({ phrase, header, onContinue, children }) {
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button label="I wrote it down" onPress={onContinue} />
          {children}
        </>
      }
    >
      <Heading
        title="Write down your phrase"
        description="These 12 words are the only way to restore your wallet. Write them on paper, in order."
      />
      <PhraseGrid phrase={phrase} />
    </Screen>
  );
}
