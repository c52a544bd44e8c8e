const { Wallet } = require('ethers');

const { signIn } = require('./signIn');
const { enterPin, importWallet } = require('./wallet');

/** Returns the steps that most end-to-end tests start with. */
function createAppDriver({ page, chain, mail }) {
  function openApp() {
    return page.goto('/');
  }

  /** Imports a new random wallet that holds `balances`, such as `{ ETH: '2' }`, and ends on Home. */
  async function openWithWallet({ balances = {} } = {}) {
    const { address, privateKey, mnemonic } = Wallet.createRandom();
    await chain.fund(address, balances);
    await openApp();
    await importWallet(page, { phrase: mnemonic.phrase });
    return { address, privateKey, phrase: mnemonic.phrase };
  }

  /** Starts the app again with its stored data, and unlocks it. */
  async function restartApp() {
    await page.reload();
    await enterPin(page);
  }

  function openTab(name) {
    return page.getByRole('tab', { name, exact: true }).click();
  }

  return {
    open: openApp,
    openWithWallet,
    openTab,
    restart: restartApp,
    enterPin: () => enterPin(page),
    signIn: email => signIn(page, mail, email),
  };
}

module.exports = { createAppDriver };
