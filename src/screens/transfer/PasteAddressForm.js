import { useState } from 'react';
import { AddressField } from '../../components/AddressField';
import { CameraArt } from '../../components/art/CameraArt';
import { Button } from '../../components/Button';
import { ScreenBody } from '../../components/ScreenBody';
import { StateView } from '../../components/StateView';

/** Takes the scanner's place when the camera is denied or unavailable. */
export function PasteAddressForm({ isDenied, error, onEdit, onSubmit, onOpenSettings }) {
  const [text, setText] = useState('');

  function handleChangeText(nextText) {
    setText(nextText);
    onEdit();
  }

  const footer = (
    <>
      <AddressField label="Paste address" value={text} error={error} onChangeText={handleChangeText} />
      <Button label="Continue" disabled={text.trim() === ''} onPress={() => onSubmit(text)} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {isDenied ? (
        <StateView
          art={<CameraArt />}
          title="Camera access is off"
          message="Allow it in Settings to scan QR codes."
          action={{ label: 'Open Settings', variant: 'secondary', onPress: onOpenSettings }}
        />
      ) : (
        <StateView
          art={<CameraArt />}
          title="No camera available"
          message="Copy the address and paste it below instead."
        />
      )}
    </ScreenBody>
  );
}
