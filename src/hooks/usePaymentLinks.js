import { useEffect } from 'react';
import { isPaymentUri } from '../ethereum/paymentUri';
import { Routes } from '../navigation/routes';
import { useDeferredNavigation } from './useDeferredNavigation';
import { useServices } from './useServices';

function openLink(navigation, url) {
  if (isPaymentUri(url)) {
    navigation.navigate(Routes.SEND, { paymentUri: url }, { pop: true });
  }
}

/** Opens Send for an `ethereum:` link. */
export function usePaymentLinks() {
  const { links } = useServices().platform;
  const queueLink = useDeferredNavigation(openLink);

  useEffect(() => {
    links.getInitialUrl().then(initialUrl => initialUrl && queueLink(initialUrl));
    return links.subscribe(queueLink);
  }, [links, queueLink]);
}
