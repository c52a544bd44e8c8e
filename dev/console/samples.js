const { encryptKeystoreJson, HDNodeWallet } = require('ethers');
const QRCode = require('qrcode');

const { runServerCommand } = require('../stack/server');

/** Public, like everything in dev/. Never send real funds to its addresses. */
const SAMPLE_PHRASE = 'forget wood artist dream hundred junk evoke album hawk december kid trip';
const KEYSTORE_PASSWORD = 'sample password';
/** A low scrypt cost, because the browser preview has no native scrypt. */
const KEYSTORE_OPTIONS = { scrypt: { N: 2 ** 14 } };

const CODE_OPTIONS = {
  gift: ['--kind=gift', '--token=DAI', '--amount=25'],
  promo: ['--kind=promo', '--token=ETH', '--amount=0.01', '--max-uses=100'],
};

/** Returns a different wallet for each import method, and a payment request to scan. */
async function createSamples() {
  const rootNode = HDNodeWallet.fromPhrase(SAMPLE_PHRASE, '', "m/44'/60'/0'/0");
  const { address, privateKey } = rootNode.deriveChild(1);
  const paymentUri = `ethereum:${rootNode.deriveChild(3).address}?value=1e16`;
  return {
    phrase: SAMPLE_PHRASE,
    keystore: await encryptKeystoreJson({ address, privateKey }, KEYSTORE_PASSWORD, KEYSTORE_OPTIONS),
    keystorePassword: KEYSTORE_PASSWORD,
    privateKey: rootNode.deriveChild(2).privateKey,
    paymentUri,
    paymentQrImage: await QRCode.toDataURL(paymentUri, { margin: 2, scale: 8 }),
  };
}

/** Creates a gift code and a promo code with the operator's command line. */
async function createSampleCodes(serverEnv) {
  const createCode = kind => runServerCommand(serverEnv, ['codes', 'create', ...CODE_OPTIONS[kind]]);
  const [giftCode, promoCode] = await Promise.all([createCode('gift'), createCode('promo')]);
  return { giftCode, promoCode };
}

module.exports = { createSampleCodes, createSamples };
