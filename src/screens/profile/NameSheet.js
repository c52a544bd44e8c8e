import { useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../utils/errors';

/** Edits `name`. It awaits `onSave(text)`, then closes or shows the rejection below the field. */
export function NameSheet({ isVisible, title, name, onSave, onClose, ...fieldProps }) {
  const [editedText, setEditedText] = useState(null);
  const text = editedText ?? name;

  const save = useAsyncAction(async () => {
    await onSave(text);
    onClose();
  });

  function changeText(newText) {
    save.clearError();
    setEditedText(newText);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      footer={<Button label="Save" isLoading={save.isRunning} onPress={save.run} />}
      onClose={onClose}
      onHide={() => changeText(null)}
    >
      <TextField
        value={text}
        hint="Only you can see it."
        error={save.error && getErrorMessage(save.error)}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={changeText}
        onSubmitEditing={save.run}
        {...fieldProps}
      />
    </Sheet>
  );
}
