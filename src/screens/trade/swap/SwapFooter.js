import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '../../../components/Button';
import { FooterNote } from '../../../components/FooterNote';
import { QuoteCountdown } from './QuoteCountdown';
import { useQuoteCountdown } from './useQuoteCountdown';

export function SwapFooter({ quote, disabledReason, onConfirm, onRefresh }) {
  const remainingSeconds = useQuoteCountdown(quote);

  return (
    <>
      {disabledReason ? (
        <FooterNote>{disabledReason}</FooterNote>
      ) : (
        <QuoteCountdown remainingSeconds={remainingSeconds} />
      )}
      {quote && remainingSeconds === 0 ? (
        <Button label="Refresh quote" icon={RefreshCw} onPress={onRefresh} />
      ) : (
        <Button label="Confirm" disabled={Boolean(disabledReason)} onPress={onConfirm} />
      )}
    </>
  );
}
