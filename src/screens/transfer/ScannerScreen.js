import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { CameraArt } from '../../components/art/CameraArt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { resolvePayment } from '../../ethereum/payment';
import { useServices } from '../../hooks/useServices';
import { Routes } from '../../navigation/routes';
import { selectIsLocked } from '../../slices/lockSlice';
import { captureResult } from '../../utils/captureResult';
import { PasteAddressForm } from './PasteAddressForm';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation }) {
  const { config, platform } = useServices();
  const { access, openSettings, reportFailure } = useCameraAccess();
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  const [error, setError] = useState(null);
  const lastScannedText = useRef(null);

  function submitPayment(paymentUri) {
    const result = captureResult(() => resolvePayment(paymentUri, config.chainId));
    platform.haptics.trigger(result.error ? 'error' : 'success');
    setError(result.error?.message);
    if (!result.error) {
      navigation.popTo(Routes.SEND, { paymentUri });
    }
  }

  // The camera reports a code on every frame that contains it.
  function handleScan(text) {
    if (text !== lastScannedText.current && navigation.isFocused()) {
      lastScannedText.current = text;
      submitPayment(text);
    }
  }

  function renderContent() {
    if (access === 'pending') {
      return <StateView art={<CameraArt />} title="Allow the camera" message="Koban uses it only to read QR codes." />;
    }
    if (access === 'granted') {
      return (
        <Viewfinder isActive={isFocused && !isLocked} error={error} onScan={handleScan} onCameraError={reportFailure} />
      );
    }
    return (
      <PasteAddressForm
        isDenied={access === 'denied'}
        error={error}
        onEdit={() => setError(null)}
        onSubmit={submitPayment}
        onOpenSettings={openSettings}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Scan QR code" />} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}
