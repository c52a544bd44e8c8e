import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/metrics';
import { PhraseGrid } from './PhraseGrid';

/**
 * The first step of a backup. `children` go below the primary button. The buttons scroll with the words, so that on a
 * small phone the user passes every word before reaching them.
 */
export function WritePhraseStep({ phrase, header, onContinue, children }) {
  return (
    <Screen header={header}>
      <Heading
        title="Write down your phrase"
        description="These 12 words are the only way to restore your wallet. Write them on paper, in order."
      />
      <PhraseGrid phrase={phrase} />
      <View style={styles.buttons}>
        <Button label="I wrote it down" onPress={onContinue} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: 'auto' },
});
