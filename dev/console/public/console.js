import { requestApi } from './page.js';
import { setUpMining, setUpTransactions } from './panels/chain.js';
import { setUpFaucet } from './panels/faucet.js';
import { setUpInbox } from './panels/inbox.js';
import { setUpMarket } from './panels/market.js';
import { setUpPhone } from './panels/phone.js';
import { setUpCodes, setUpImportSamples } from './panels/samples.js';

async function setUpConsole() {
  const { previewUrl, tokens, samples } = await requestApi('GET', '/setup');
  setUpPhone(previewUrl, samples);
  setUpMining();
  setUpFaucet(tokens);
  setUpMarket(tokens);
  setUpInbox();
  setUpCodes();
  setUpImportSamples(samples);
  setUpTransactions();
}

setUpConsole();
