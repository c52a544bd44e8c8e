import Timer from 'lucide-react-native/icons/timer';
import { FooterNote } from '../../../components/FooterNote';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const EXPIRED_TEXT = 'This quote has expired';

export function QuoteCountdown({ remainingSeconds }) {
  const isExpired = remainingSeconds === 0;
  useAnnouncement(isExpired && EXPIRED_TEXT);

  return (
    <FooterNote icon={Timer} color={isExpired ? 'warning' : 'textSecondary'}>
      {isExpired ? EXPIRED_TEXT : `Quote valid for ${remainingSeconds}s`}
    </FooterNote>
  );
}
