import { useEffect, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { decryptKeystore } from '../../../wallet/keystore';
import { MAX_KEYSTORE_BYTES, parseKeystoreFile, validateKeystoreSize } from '../../../wallet/keystoreFile';

/** Picks a keystore file, checks it before asking for a password, and decrypts it into `onImport(keys)`. */
export function useKeystoreImport(onImport) {
  const { filePicker, haptics } = useServices().platform;
  const [file, setFile] = useState(null);
  const [passwordError, setPasswordError] = useState(null);
  const [abortController, setAbortController] = useState(null);

  // Clearing the controller, or leaving the screen, aborts its decryption.
  useEffect(() => () => abortController?.abort(), [abortController]);

  const pick = useAsyncAction(async () => {
    const pickedFile = await filePicker.pickTextFile({ maxBytes: MAX_KEYSTORE_BYTES });
    if (!pickedFile) {
      return;
    }
    setFile(null);
    setPasswordError(null);
    validateKeystoreSize(pickedFile.size);
    setFile({ ...pickedFile, isSlow: parseKeystoreFile(pickedFile.text).isSlow });
  });

  async function decryptFile(password) {
    const controller = new AbortController();
    setAbortController(controller);
    setPasswordError(null);
    try {
      onImport(await decryptKeystore(file.text, password, { signal: controller.signal }));
    } catch (error) {
      if (controller.signal.aborted) {
        return;
      }
      haptics.trigger('error');
      setPasswordError(error);
    }
    setAbortController(null);
  }

  return {
    file,
    fileError: pick.error,
    passwordError,
    isDecrypting: abortController !== null,
    pickFile: pick.run,
    decryptFile,
    cancelDecryption: () => setAbortController(null),
    clearPasswordError: () => setPasswordError(null),
  };
}
