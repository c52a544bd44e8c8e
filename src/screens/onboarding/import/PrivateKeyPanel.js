import { useState } from 'react';
import { ScreenBody } from '../../../components/ScreenBody';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../utils/errors';
import { parsePrivateKey } from '../../../wallet/privateKey';
import { ImportFooter } from './ImportFooter';
import { SecretField } from './SecretField';

export function PrivateKeyPanel({ onImport }) {
  const [text, setText] = useState('');
  const submit = useAsyncAction(() => onImport(parsePrivateKey(text)));

  function handleChangeText(newText) {
    submit.clearError();
    setText(newText);
  }

  return (
    <ScreenBody
      footer={<ImportFooter disabledReason={text === '' && 'Enter your key to continue'} onContinue={submit.run} />}
    >
      <SecretField
        label="Private key"
        placeholder="0x…"
        hint="64 characters, with or without 0x."
        value={text}
        error={submit.error && getErrorMessage(submit.error)}
        onChangeText={handleChangeText}
      />
    </ScreenBody>
  );
}
