import { createCopyableItem, createHandler, getElement, requestApi, showError } from '../page.js';

function renderCodes({ giftCode, promoCode }) {
  getElement('codes').replaceChildren(
    createCopyableItem('Gift card, 25 DAI', giftCode),
    createCopyableItem('Promo code, 0.01 ETH for each profile', promoCode),
  );
}

export function setUpCodes() {
  getElement('renew-codes').onclick = createHandler(async () => {
    renderCodes(await requestApi('PUT', '/codes'));
    return 'Created new codes';
  });
  requestApi('GET', '/codes').then(renderCodes, showError);
}

export function setUpImportSamples({ phrase, privateKey, keystore, keystorePassword }) {
  getElement('keystore-download').href = URL.createObjectURL(new Blob([keystore], { type: 'application/json' }));
  getElement('import-samples').append(
    createCopyableItem('Recovery phrase', phrase),
    createCopyableItem('Private key', privateKey),
    createCopyableItem('Password of the JSON file', keystorePassword),
  );
}
