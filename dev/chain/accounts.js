const { getCreateAddress, HDNodeWallet } = require('ethers');

/** anvil's public default mnemonic. anvil funds and unlocks its first ten accounts. */
const ANVIL_MNEMONIC = 'test test test test test test test test test test test junk';
const ROLES = ['owner', 'executor', 'treasury', 'feeRecipient', 'marketMaker', 'faucet'];

const rootNode = HDNodeWallet.fromPhrase(ANVIL_MNEMONIC, '', "m/44'/60'/0'/0");

const ACCOUNTS = Object.fromEntries(
  ROLES.map((role, index) => {
    const { address, privateKey } = rootNode.deriveChild(index);
    return [role, { address, privateKey }];
  }),
);

const CHAIN_ID = 31337;
const MARKET_ADDRESS = '0x1000000000000000000000000000000000000001';
const SETTLEMENT_ADDRESS = getCreateAddress({ from: ACCOUNTS.owner.address, nonce: 0 });

module.exports = { ACCOUNTS, CHAIN_ID, MARKET_ADDRESS, SETTLEMENT_ADDRESS };
