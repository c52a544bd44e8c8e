import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { selectAddressNames, selectImitatedAddress } from '../../slices/recipientSelectors';
import { selectActiveWallet } from '../../slices/walletsSlice';

/** Shows the most serious reason to check a valid recipient again, if there is one. */
export function RecipientWarning({ recipient, recipientType }) {
  const imitatedAddress = useSelector(state => selectImitatedAddress(state, recipient));
  const imitatedName = useSelector(state => selectAddressNames(state).get(imitatedAddress));
  const isOwnAddress = useSelector(state => selectActiveWallet(state)?.address === recipient);

  if (imitatedAddress) {
    return (
      <Notice tone="negative" title="Lookalike address.">
        It starts and ends like {imitatedName ? `“${imitatedName}”` : 'one you sent to before'}, but the middle is
        different. Scammers do this. Check every character.
      </Notice>
    );
  }
  if (isOwnAddress) {
    return <Notice>This is the wallet you are sending from. You would only pay the network fee.</Notice>;
  }
  if (recipientType === 'contract') {
    return (
      <Notice title="This address is a smart contract.">Send only if you know that it can receive this token.</Notice>
    );
  }
  return null;
}
