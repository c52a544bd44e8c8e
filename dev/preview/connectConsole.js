import { selectActiveWallet } from '../../src/slices/walletsSlice';

/** When the dev console embeds the preview, reports the phone's state to it and runs its commands on the stand-ins. */
export function connectConsole({ store, platform }) {
  if (window.parent === window) return;

  let walletAddress;
  let isConnected = true;

  async function reportState() {
    const hasBiometrics = (await platform.biometrics.getType()) !== null;
    window.parent.postMessage({ walletAddress, hasBiometrics, isConnected }, '*');
  }

  const commands = {
    scan: text => platform.camera.emit(text),
    setBiometrics: isEnrolled => platform.biometrics.setType(isEnrolled ? 'faceId' : null),
    setConnected(value) {
      isConnected = value;
      platform.connectivity.emit(isConnected);
    },
    erase() {
      localStorage.clear();
      location.reload();
    },
  };

  window.addEventListener('message', ({ source, data }) => {
    if (source === window.parent) commands[data.command](data.value);
  });
  store.subscribe(() => {
    const activeAddress = selectActiveWallet(store.getState())?.address;
    if (activeAddress === walletAddress) return;
    walletAddress = activeAddress;
    reportState();
  });
  reportState();
}
