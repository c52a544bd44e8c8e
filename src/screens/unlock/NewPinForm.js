import { useState } from 'react';
import { Button } from '../../components/Button';
import { getErrorMessage } from '../../utils/errors';
import { PinForm } from './PinForm';

function isEasyToGuess(pin) {
  const isRepetition = /^(\d{1,3})\1+$/.test(pin);
  return isRepetition || '0123456789'.includes(pin) || '9876543210'.includes(pin);
}

/** Asks for a new PIN twice, then awaits `onSubmit(pin)` and shows its error, if any. */
export function NewPinForm({ title, onSubmit }) {
  const [firstPin, setFirstPin] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  function handleFirstPin(pin) {
    setErrorMessage(null);
    setFirstPin(pin);
    return true;
  }

  function restartEntry(message) {
    setFirstPin(null);
    setErrorMessage(message);
  }

  async function handleSecondPin(pin) {
    if (pin !== firstPin) {
      restartEntry('The PINs didn’t match. Start again.');
      return false;
    }
    try {
      await onSubmit(pin);
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    }
  }

  if (firstPin === null) {
    return (
      <PinForm
        title={title}
        description="These 6 digits unlock Koban and approve every payment on this phone."
        label="New PIN"
        error={errorMessage}
        onSubmit={handleFirstPin}
      />
    );
  }
  return (
    <PinForm
      title="Confirm your PIN"
      description="Enter the same 6 digits again. Koban can’t reset a forgotten PIN."
      label="Confirm PIN"
      error={errorMessage}
      note={isEasyToGuess(firstPin) ? 'This PIN is easy to guess.' : null}
      onSubmit={handleSecondPin}
    >
      <Button variant="text" label="Start again" onPress={() => restartEntry(null)} />
    </PinForm>
  );
}
