import { useSelector } from 'react-redux';
import { selectHasSessionExpired } from '../slices/accountSlice';
import { Notice } from './Notice';

/** Explains a sign-out that the user did not ask for. */
export function SessionExpiredNotice() {
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  if (!hasSessionExpired) return null;

  return (
    <Notice tone="neutral" title="You’ve been signed out.">
      Your wallets and funds aren’t affected.
    </Notice>
  );
}
