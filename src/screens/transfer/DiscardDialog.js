import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the back button or gesture discards the Send form. */
export function DiscardDialog({ hasInput }) {
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState(null);

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBackAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardInput() {
    setBackAction(null);
    navigation.dispatch(backAction);
  }

  return (
    <ConfirmDialog
      isVisible={backAction !== null}
      title="Discard this transfer?"
      message="Nothing has been sent."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardInput}
      onClose={() => setBackAction(null)}
    />
  );
}
