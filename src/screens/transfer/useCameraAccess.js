import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

/** Asks for the camera. `access` is 'pending', 'granted', 'denied' or 'unavailable'. */
export function useCameraAccess() {
  const { appState, camera, links } = useServices().platform;
  const [access, setAccess] = useState('pending');
  const [isInSettings, setIsInSettings] = useState(false);

  // Asking on every foreground would loop on Android, where the permission dialog itself pauses the app.
  useEffect(() => {
    if (isInSettings) {
      return appState.subscribe(state => setIsInSettings(state !== 'active'));
    }
    camera.requestAccess().then(setAccess, () => setAccess('unavailable'));
    return undefined;
  }, [appState, camera, isInSettings]);

  function openSettings() {
    setIsInSettings(true);
    links.openSettings();
  }

  return { access, openSettings, reportFailure: () => setAccess('unavailable') };
}
