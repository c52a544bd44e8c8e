import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectIsOffline } from '../slices/connectionSlice';
import { Notice } from './Notice';

export function OfflineBanner({ message = 'Sending and trading are paused.', style }) {
  const isOffline = useSelector(selectIsOffline);
  useAnnouncement(isOffline && `Offline. ${message}`);
  if (!isOffline) {
    return null;
  }
  return (
    <Notice icon={WifiOff} title="Offline." style={style}>
      {message}
    </Notice>
  );
}
