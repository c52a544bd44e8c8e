import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { renameWallet } from '../../../actions/walletActions';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../utils/errors';
import { MAX_WALLET_NAME_LENGTH } from '../../../wallet/walletName';

export function RenameWalletSheet({ wallet, isVisible, onClose }) {
  const dispatch = useDispatch();
  const [text, setText] = useState(wallet.name);

  const save = useAsyncAction(async () => {
    await dispatch(renameWallet(wallet.id, text));
    onClose();
  });

  function handleChangeText(newText) {
    save.clearError();
    setText(newText);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Rename wallet"
      onClose={onClose}
      onHide={() => handleChangeText(wallet.name)}
      footer={<Button label="Save" isLoading={save.isRunning} onPress={save.run} />}
    >
      <TextField
        label="Wallet name"
        hint={`Up to ${MAX_WALLET_NAME_LENGTH} characters. Only you see it.`}
        value={text}
        error={save.error && getErrorMessage(save.error)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitEditing={save.run}
      />
    </Sheet>
  );
}
