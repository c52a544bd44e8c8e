import { Activity, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsModalMounted } from '../../components/ModalQueue';

/**
 * Mounts on first use and keeps its state, so that a half-filled form survives a change of tab. A paused panel has no
 * store subscriptions or timers. It pauses only once no modal is mounted, since it could not close a sheet of its own.
 */
export function TabPanel({ isActive, children }) {
  const isModalMounted = useIsModalMounted();
  const [status, setStatus] = useState('unmounted');

  if (isActive && status !== 'running') {
    setStatus('running');
  } else if (!isActive && status === 'running' && !isModalMounted) {
    setStatus('paused');
  }

  if (status === 'unmounted') return null;
  return (
    <View style={isActive ? styles.active : styles.hidden}>
      <Activity mode={status === 'running' ? 'visible' : 'hidden'}>{children}</Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  active: { flex: 1 },
  hidden: { display: 'none' },
});
