import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ContactSheet } from '../../components/ContactSheet';
import { selectAddressNames } from '../../slices/recipientSelectors';

export function SaveRecipientButton({ address }) {
  const isNamed = useSelector(state => selectAddressNames(state).has(address));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {!isNamed && (
        <Button
          label="Save to address book"
          variant="text"
          size="small"
          icon={UserPlus}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ContactSheet isVisible={isSheetVisible} initialAddress={address} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
