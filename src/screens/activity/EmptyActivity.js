import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ClockArt } from '../../components/art/ClockArt';
import { ErrorArt } from '../../components/art/ErrorArt';
import { OfflineArt } from '../../components/art/OfflineArt';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateView } from '../../components/StateView';
import { Routes } from '../../navigation/routes';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectTrackedSince, selectTransfersError } from '../../slices/transfersSlice';
import { HistoryNote } from './HistoryNote';

const EMPTY_STATES = {
  all: {
    title: 'No activity yet',
    message: 'What you send, receive and swap shows here.',
    label: 'Receive',
    route: Routes.RECEIVE,
  },
  swaps: {
    title: 'No swaps yet',
    message: 'Swaps and filled limit orders show here.',
    label: 'Swap',
    route: Routes.TRADE,
  },
  sent: {
    title: 'Nothing sent yet',
    message: 'Transfers from this phone show here.',
    label: 'Send',
    route: Routes.SEND,
  },
  received: {
    title: 'Nothing received yet',
    message: 'Share your address to get ether or tokens.',
    label: 'Receive',
    route: Routes.RECEIVE,
  },
};

/** Fills a list without rows: loading, offline, failed or empty. */
export function EmptyActivity({ filter, isRetrying, onRetry }) {
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const hasLoaded = useSelector(selectTrackedSince) !== null;
  const error = useSelector(selectTransfersError);

  if (!hasLoaded && !isOffline && !error) {
    return <SkeletonRows rowCount={6} />;
  }

  const { title, message, label, route } = EMPTY_STATES[filter];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasLoaded ? (
        <StateView
          art={<ClockArt />}
          title={title}
          message={message}
          action={{ label, onPress: () => navigation.navigate(route) }}
        />
      ) : (
        <StateView
          art={isOffline ? <OfflineArt /> : <ErrorArt />}
          title="Activity didn’t load"
          message={isOffline ? 'It will show when you’re back online.' : error}
          action={{ label: 'Retry', isLoading: isRetrying, onPress: onRetry }}
        />
      )}
      <HistoryNote />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
