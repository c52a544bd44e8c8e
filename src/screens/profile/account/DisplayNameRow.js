import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { updateAccount } from '../../../actions/accountActions';
import { Button } from '../../../components/Button';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { AppError, getErrorMessage } from '../../../utils/errors';

const MAX_NAME_LENGTH = 30;

export function DisplayNameRow({ displayName, disabled }) {
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const [text, setText] = useState(displayName);

  const update = useAsyncAction(async () => {
    const name = text.replace(/\s+/g, ' ').trim();
    if (name === '') throw new AppError('empty_display_name', 'Enter a name.');
    await dispatch(updateAccount({ displayName: name }));
    setIsEditing(false);
  });

  function openSheet() {
    setText(displayName);
    update.clearError();
    setIsEditing(true);
  }

  return (
    <>
      <SettingsRow icon={Pencil} label="Display name" value={displayName} disabled={disabled} onPress={openSheet} />
      <Sheet
        isVisible={isEditing}
        title="Edit your name"
        footer={<Button label="Save" isLoading={update.isRunning} onPress={update.run} />}
        onClose={() => setIsEditing(false)}
      >
        <TextField
          label="Display name"
          value={text}
          hint="Only you can see it."
          error={update.error && getErrorMessage(update.error)}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="nickname"
          enterKeyHint="done"
          autoFocus
          onChangeText={setText}
          onSubmitEditing={update.run}
        />
      </Sheet>
    </>
  );
}
