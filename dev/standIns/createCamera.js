import { useEffect } from 'react';
import { View } from 'react-native';
import { createEmitter } from './createEmitter';

/** A camera whose open scanner reads the text passed to `emit`. Set `access` to 'denied' or 'unavailable'. */
export function createCamera() {
  const scans = createEmitter();

  function QrScannerView({ isActive = true, onScan, style }) {
    useEffect(() => (isActive ? scans.subscribe(onScan) : undefined), [isActive, onScan]);
    return <View testID="camera" style={style} />;
  }

  const camera = { access: 'granted', emit: scans.emit, requestAccess: async () => camera.access, QrScannerView };
  return camera;
}
