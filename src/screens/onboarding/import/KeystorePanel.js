import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { ActionError } from '../../../components/ActionError';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { ScreenBody } from '../../../components/ScreenBody';
import { TextField } from '../../../components/TextField';
import { getErrorMessage } from '../../../utils/errors';
import { ImportFooter } from './ImportFooter';
import { KeystoreFileCard } from './KeystoreFileCard';
import { NO_LEARNING_PROPS } from './SecretField';
import { useKeystoreImport } from './useKeystoreImport';

// Android's visible-password keyboard type would override secureTextEntry.
const MASKED_PROPS = { ...NO_LEARNING_PROPS, keyboardType: undefined, secureTextEntry: true };

export function KeystorePanel({ onImport }) {
  const keystore = useKeystoreImport(onImport);
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function handleChangePassword(text) {
    keystore.clearPasswordError();
    setPassword(text);
  }

  function handleContinue() {
    keystore.decryptFile(password);
  }

  const footer = keystore.isDecrypting ? (
    <Button variant="secondary" label="Cancel" onPress={keystore.cancelDecryption} />
  ) : (
    <ImportFooter disabledReason={!keystore.file && 'Choose a file to continue'} onContinue={handleContinue} />
  );

  return (
    <ScreenBody footer={footer}>
      <KeystoreFileCard file={keystore.file} isDecrypting={keystore.isDecrypting} onPress={keystore.pickFile} />
      <ActionError error={keystore.fileError} />
      {keystore.file && (
        <TextField
          label="File password"
          hint="Leave it empty if the file has no password."
          value={password}
          error={keystore.passwordError && getErrorMessage(keystore.passwordError)}
          readOnly={keystore.isDecrypting}
          onChangeText={handleChangePassword}
          onSubmitEditing={handleContinue}
          right={
            <IconButton
              icon={isPasswordVisible ? EyeOff : Eye}
              size={19}
              color="textSecondary"
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
          {...(isPasswordVisible ? NO_LEARNING_PROPS : MASKED_PROPS)}
        />
      )}
      {keystore.file?.isSlow && (
        <Notice tone="neutral">This older kind of file can take a few minutes to unlock. Keep Koban open.</Notice>
      )}
    </ScreenBody>
  );
}
