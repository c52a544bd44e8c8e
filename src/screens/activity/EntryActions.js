import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FooterNote } from '../../components/FooterNote';
import { isBeingCancelled } from '../../ethereum/transactionRecord';
import { navigateToTab, Routes } from '../../navigation/routes';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectIsReplaceable } from '../../slices/transactionsSlice';
import { ReplacementSheet } from './ReplacementSheet';

/** What the user can still do about a transaction that this device signed. */
export function EntryActions({ entry }) {
  const navigation = useNavigation();
  const { id, kind, status, isFinal, fromToken, toToken, amountIn: amount } = entry;
  const isOffline = useSelector(selectIsOffline);
  const isReplaceable = useSelector(state => selectIsReplaceable(state, id));
  const [replacement, setReplacement] = useState(null);
  const isFailedPayment =
    status === 'failed' && entry.failureReason !== 'rejected' && (kind === 'send' || kind === 'swap');

  function repeatPayment() {
    if (kind === 'send') {
      navigation.navigate(Routes.SEND, { recipient: entry.to, tokenAddress: fromToken, amount });
    } else {
      navigateToTab(navigation, Routes.TRADE, { tab: 'swap', srcToken: fromToken, dstToken: toToken, amount });
    }
  }

  // A repeat takes a new nonce. Before finality, a reorganization could let both payments through.
  return (
    <>
      {isFailedPayment && isFinal && <Button label="Try again" onPress={repeatPayment} />}
      {isFailedPayment && !isFinal && <FooterNote>This result becomes final in about 15 minutes</FooterNote>}
      {isReplaceable && (
        <ButtonRow>
          {!isBeingCancelled(entry) && (
            <Button
              label="Cancel"
              variant="secondary"
              disabled={isOffline}
              onPress={() => setReplacement({ id, mode: 'cancel' })}
            />
          )}
          <Button
            label={status === 'dropped' ? 'Retry' : 'Speed up'}
            disabled={isOffline}
            onPress={() => setReplacement({ id, mode: 'speedUp' })}
          />
        </ButtonRow>
      )}
      <ReplacementSheet replacement={replacement} onClose={() => setReplacement(null)} />
    </>
  );
}
