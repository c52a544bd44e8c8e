import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ScreenBody } from '../../../components/ScreenBody';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { spacing } from '../../../theme/metrics';
import { getErrorMessage } from '../../../utils/errors';
import { deriveWallet } from '../../../wallet/phrase';
import { suggestCorrections } from '../../../wallet/phraseSuggestions';
import { ImportFooter } from './ImportFooter';
import { SecretField } from './SecretField';

export function PhrasePanel({ onImport }) {
  const [text, setText] = useState('');
  const submit = useAsyncAction(() => onImport(deriveWallet(text)));
  const { error: typingError, corrections } = suggestCorrections(text);
  const error = submit.error ?? typingError;

  function handleChangeText(newText) {
    submit.clearError();
    setText(newText);
  }

  return (
    <ScreenBody
      footer={<ImportFooter disabledReason={text === '' && 'Enter your phrase to continue'} onContinue={submit.run} />}
    >
      <SecretField
        label="Recovery phrase"
        placeholder="Your words, in order"
        hint="Usually 12 or 24 words, with a space after each."
        value={text}
        error={error && getErrorMessage(error)}
        onChangeText={handleChangeText}
      />
      <View style={styles.corrections}>
        {corrections.map(({ word, correctedText }) => (
          <Button
            key={word}
            variant="secondary"
            size="small"
            label={word}
            onPress={() => handleChangeText(correctedText)}
          />
        ))}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  corrections: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
