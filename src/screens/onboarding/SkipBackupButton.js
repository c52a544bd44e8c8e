import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSaveWallet } from './useSaveWallet';

export function SkipBackupButton() {
  const { saveCreatedWallet } = useSaveWallet();
  const skip = useAsyncAction(() => saveCreatedWallet({ backedUp: false }));

  return (
    <>
      <ActionError error={skip.error} />
      <Button variant="text" label="Back up later" isLoading={skip.isRunning} onPress={skip.run} />
    </>
  );
}
