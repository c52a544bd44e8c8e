import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useSelector } from 'react-redux';
import { SearchArt } from '../../components/art/SearchArt';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { Routes } from '../../navigation/routes';
import { selectActivityEntry } from '../../slices/activitySelectors';
import { EntryActions } from './EntryActions';
import { EntryFacts } from './EntryFacts';
import { EntryNotice } from './EntryNotice';
import { EntryProgress } from './EntryProgress';
import { EntrySummary } from './EntrySummary';
import { getEntryName } from './entryText';
import { SaveRecipientButton } from './SaveRecipientButton';

/** Takes the `id` of an Activity entry, or the `hash` of a fill or a payout. */
export function TransactionDetailScreen({ navigation, route }) {
  const entry = useSelector(state => selectActivityEntry(state, route.params));
  const hash = entry ? entry.hash : route.params.hash;
  const explorerButton = hash && (
    <Button
      label="View on block explorer"
      variant="secondary"
      icon={ArrowUpRight}
      onPress={() => navigation.navigate(Routes.EXPLORER, { hash })}
    />
  );

  if (!entry) {
    return (
      <Screen header={<ScreenHeader title="Transaction" />} footer={explorerButton}>
        <StateView art={<SearchArt />} title="Transaction not found" message="This phone has no record of it." />
      </Screen>
    );
  }

  const isTransfer = entry.kind === 'send' || entry.kind === 'receive';
  const isSignedHere = entry.nonce !== undefined;
  const actions = isSignedHere && (
    <>
      <EntryActions entry={entry} />
      {entry.status === 'confirmed' && <Button label="Done" onPress={() => navigation.goBack()} />}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={isTransfer ? 'Transfer' : getEntryName(entry)} />}
      footer={actions || explorerButton}
    >
      {entry.status === 'pending' && <OfflineBanner message="The status will update when you reconnect." />}
      <EntrySummary entry={entry} />
      <EntryNotice entry={entry} />
      {isSignedHere && entry.status !== 'unknown' && <EntryProgress entry={entry} />}
      <EntryFacts entry={entry} />
      {isSignedHere && explorerButton}
      {entry.kind === 'send' && entry.status === 'confirmed' && <SaveRecipientButton address={entry.to} />}
    </Screen>
  );
}
