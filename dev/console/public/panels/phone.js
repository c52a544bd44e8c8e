// Exchanges messages with dev/preview/connectConsole.js inside the preview.
import { createHandler, getElement } from '../page.js';

const preview = getElement('preview');

function renderPhoneState({ walletAddress, hasBiometrics, isConnected }) {
  getElement('fund-address').value = walletAddress ?? '';
  getElement('biometrics').checked = hasBiometrics;
  getElement('airplane-mode').checked = !isConnected;
}

export function setUpPhone(previewUrl, { paymentUri, paymentQrImage }) {
  const sendCommand = (command, value) => preview.contentWindow.postMessage({ command, value }, previewUrl);

  window.addEventListener('message', ({ source, data }) => {
    if (source === preview.contentWindow) renderPhoneState(data);
  });
  preview.src = previewUrl;
  getElement('payment-qr').src = paymentQrImage;

  getElement('scan-qr').onclick = () => sendCommand('scan', paymentUri);
  getElement('airplane-mode').onchange = ({ target }) => sendCommand('setConnected', !target.checked);
  getElement('biometrics').onchange = ({ target }) => sendCommand('setBiometrics', target.checked);
  getElement('erase-app').onclick = createHandler(() => {
    sendCommand('erase');
    return 'The app is as after a fresh install';
  });
}
