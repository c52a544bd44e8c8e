import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { isPaymentUri } from '../ethereum/paymentUri';
import { Routes } from '../navigation/routes';
import { selectIsLocked } from '../slices/lockSlice';
import { useServices } from './useServices';

/** Opens Send for an `ethereum:` link. A link that arrives while the app is locked waits for the unlock. */
export function usePaymentLinks() {
  const navigation = useNavigation();
  const { links } = useServices().platform;
  const isLocked = useSelector(selectIsLocked);
  const [url, setUrl] = useState(null);

  useEffect(() => {
    links.getInitialUrl().then(initialUrl => initialUrl && setUrl(initialUrl));
    return links.subscribe(setUrl);
  }, [links]);

  useEffect(() => {
    if (url && isPaymentUri(url) && !isLocked) {
      navigation.navigate(Routes.SEND, { paymentUri: url }, { pop: true });
      setUrl(null);
    }
  }, [isLocked, navigation, url]);
}
