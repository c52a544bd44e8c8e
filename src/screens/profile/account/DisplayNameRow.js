import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { updateAccount } from '../../../actions/accountActions';
import { SettingsRow } from '../../../components/SettingsRow';
import { AppError } from '../../../utils/errors';
import { NameSheet } from '../NameSheet';

const MAX_NAME_LENGTH = 30;

export function DisplayNameRow({ displayName, disabled }) {
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(text) {
    const name = text.replace(/\s+/g, ' ').trim();
    if (name === '') throw new AppError('empty_display_name', 'Enter a name.');
    await dispatch(updateAccount({ displayName: name }));
  }

  return (
    <>
      <SettingsRow
        icon={Pencil}
        label="Display name"
        value={displayName}
        disabled={disabled}
        onPress={() => setIsEditing(true)}
      />
      <NameSheet
        isVisible={isEditing}
        title="Edit your name"
        label="Display name"
        name={displayName}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="nickname"
        onSave={saveName}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
