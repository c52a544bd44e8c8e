import {
  createElement,
  createHandler,
  createItem,
  createLinkButton,
  getElement,
  pollApi,
  requestApi,
} from '../page.js';

const PERCENT_STEPS = [-5, -1, 1, 5];
/** USDC is the unit of account, and WETH has ether's price. */
const FIXED_SYMBOLS = ['USDC', 'WETH'];

const priceFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  minimumSignificantDigits: 6,
  maximumSignificantDigits: 6,
});
const symbolSelect = getElement('price-symbol');

async function holdPrice(symbol, priceUsd) {
  await requestApi('PUT', `/held-prices/${symbol}`, { priceUsd });
  return `Holding ${symbol} at ${priceFormat.format(priceUsd)}`;
}

async function releasePrice(symbol) {
  await requestApi('DELETE', `/held-prices/${symbol}`);
  return `${symbol} moves freely again`;
}

function createStepButton(percent) {
  const onclick = createHandler(async () => {
    const symbol = symbolSelect.value;
    const { priceUsd } = await requestApi('GET', `/prices/${symbol}`);
    return holdPrice(symbol, priceUsd * (1 + percent / 100));
  });
  return createElement('button', { className: 'chip', onclick }, `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`);
}

function renderHeldPrices(heldPrices) {
  const items = Object.entries(heldPrices).map(([symbol, priceUsd]) => {
    const releaseButton = createLinkButton('Release', () => releasePrice(symbol));
    return createItem(`${symbol} is held at`, priceFormat.format(priceUsd), releaseButton);
  });
  getElement('held-prices').replaceChildren(...items);
  getElement('held-prices').hidden = items.length === 0;
}

export function setUpMarket(tokens) {
  const movableTokens = tokens.filter(token => !FIXED_SYMBOLS.includes(token.symbol));
  symbolSelect.append(...movableTokens.map(token => new Option(token.symbol)));

  function renderPrice({ priceUsd }) {
    getElement('price-logo').src = `/assets/tokens/${movableTokens[symbolSelect.selectedIndex].logoUrl}`;
    getElement('current-price').textContent = priceFormat.format(priceUsd);
  }

  symbolSelect.onchange = pollApi(() => `/prices/${symbolSelect.value}`, renderPrice);
  pollApi(() => '/held-prices', renderHeldPrices);
  getElement('price-steps').append(...PERCENT_STEPS.map(createStepButton));
  getElement('price-form').onsubmit = createHandler(() =>
    holdPrice(symbolSelect.value, Number(getElement('price-input').value)),
  );
}
