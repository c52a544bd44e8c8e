import { createHandler, getElement, requestApi } from '../page.js';

const STARTER_PORTFOLIO = { ETH: '5', USDC: '5000', WBTC: '0.02', USDT: '1000', LINK: '40' };

async function fundWallet(amounts) {
  await requestApi('POST', '/funding', { address: getElement('fund-address').value.trim(), amounts });
  const descriptions = Object.entries(amounts).map(([symbol, amount]) => `${amount} ${symbol}`);
  return `Sent ${descriptions.join(', ')}`;
}

export function setUpFaucet(tokens) {
  const symbolSelect = getElement('fund-symbol');
  symbolSelect.append(...tokens.map(token => new Option(token.symbol)));

  getElement('fund-portfolio').onclick = createHandler(() => fundWallet(STARTER_PORTFOLIO));
  getElement('fund-form').onsubmit = createHandler(() =>
    fundWallet({ [symbolSelect.value]: getElement('fund-amount').value }),
  );
}
