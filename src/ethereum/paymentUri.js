import { MaxUint256 } from 'ethers';
import { AppError } from '../utils/errors';
import { parseAddress } from './address';

const MAX_URI_LENGTH = 1000;
const ETHER_DECIMALS = 18;
// EIP-681: ethereum:[pay-]<target>[@<chain id>][/<function>][?<parameters>]. React Native's URL misparses this scheme.
const URI_PATTERN = /^ethereum:(?:\/\/)?(?:pay-)?([^@/?]*)(?:@(\d+|0x[0-9a-f]+))?(?:\/(\w{0,64}))?(?:\?(.*))?$/i;
const NUMBER_PATTERN = /^\+?(\d+)(?:\.(\d+))?(?:e\+?(\d{1,2}))?$/i;

/**
 * Parses a plain address or an EIP-681 payment URI into `{ recipient, tokenAddress, amount, chainId }`, with null for
 * each absent part. `amount` is in base units. Gas parameters are ignored: the app estimates its own.
 */
export function parsePaymentUri(text) {
  const uri = text.trim();
  if (uri.length > MAX_URI_LENGTH) {
    throw createMalformedError();
  }
  if (/^0x/i.test(uri)) {
    return { recipient: parseAddress(uri), tokenAddress: null, amount: null, chainId: null };
  }
  if (!isPaymentUri(uri)) {
    throw new AppError('not_payment_uri', 'This isn’t an Ethereum address or payment request.');
  }

  const match = URI_PATTERN.exec(uri);
  if (!match) {
    throw createMalformedError();
  }
  const [, target, chainId, functionName, query = ''] = match;
  const parameters = parseQuery(query);
  const payment = functionName
    ? parseFunctionCall(target, functionName, parameters)
    : parseDirectPayment(target, parameters);
  return { ...payment, chainId: chainId ? Number(chainId) : null };
}

export function isPaymentUri(text) {
  return /^\s*ethereum:/i.test(text);
}

function parseQuery(query) {
  const parameters = new Map();
  for (const pair of query.split('&').filter(Boolean)) {
    const [name, ...valueParts] = pair.split('=');
    if (parameters.has(name)) {
      throw createMalformedError();
    }
    parameters.set(name, valueParts.join('='));
  }
  return parameters;
}

function parseFunctionCall(target, functionName, parameters) {
  if (functionName !== 'transfer') {
    throw new AppError('unsupported_function', `This request asks to “${functionName}”, which isn’t a payment.`);
  }
  const sendsEther = parseBaseUnits(parameters.get('value')) !== null;
  if (sendsEther || !parameters.has('address')) {
    throw createMalformedError();
  }
  return {
    recipient: parseTarget(parameters.get('address')),
    tokenAddress: parseTarget(target),
    amount: parseBaseUnits(parameters.get('uint256')),
  };
}

function parseDirectPayment(target, parameters) {
  const recipient = parseTarget(target);
  const value = parseBaseUnits(parameters.get('value'));
  // imToken names the token in `contractAddress`. Ignoring it would send ether instead.
  if (parameters.has('contractAddress')) {
    return { recipient, tokenAddress: parseAddress(parameters.get('contractAddress')), amount: value };
  }
  return { recipient, tokenAddress: null, amount: value ?? parseEtherAmount(parameters.get('amount')) };
}

function parseTarget(target) {
  if (/\.eth$/i.test(target)) {
    throw new AppError('unsupported_name', 'Koban can’t look up .eth names. Ask for the 0x address instead.');
  }
  return parseAddress(target);
}

/** Trust Wallet's `amount` is in ether. Wallets disagree on whether an integer `amount` is in ether or in wei. */
function parseEtherAmount(text) {
  const amount = parseBaseUnits(text, ETHER_DECIMALS);
  if (amount !== null && !/^\d+\.\d+$/.test(text)) {
    throw new AppError(
      'ambiguous_amount',
      'This request doesn’t say which unit its amount is in. Ask for the address.',
    );
  }
  return amount;
}

/** Returns `text` × 10^`decimals` exactly, or null for an absent or zero number. */
function parseBaseUnits(text, decimals = 0) {
  if (!text) {
    return null;
  }
  const match = NUMBER_PATTERN.exec(text);
  if (!match) {
    throw createAmountError();
  }

  const [, integerDigits, fractionDigits = '', exponent = '0'] = match;
  const numerator = BigInt(integerDigits + fractionDigits + '0'.repeat(Number(exponent) + decimals));
  const denominator = BigInt(`1${'0'.repeat(fractionDigits.length)}`);
  const amount = numerator / denominator;
  if (numerator % denominator !== 0n || amount > MaxUint256) {
    throw createAmountError();
  }
  return amount === 0n ? null : amount;
}

function createMalformedError() {
  return new AppError('malformed_uri', 'This payment request can’t be read. Ask for a new one.');
}

function createAmountError() {
  return new AppError('invalid_amount', 'The amount in this payment request isn’t valid. Ask for a new one.');
}
