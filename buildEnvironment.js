const { isAddress, ZeroAddress } = require('ethers');

const HTTPS_URL_RULE = {
  expected: 'an https:// URL without a trailing slash',
  isValid: value => /^https:\/\/[^\s?#]*[^\s?#/]$/.test(value) && URL.canParse(value),
};

/** The variables that index.js reads. */
const RULES = {
  KOBAN_API_URL: HTTPS_URL_RULE,
  KOBAN_EXPLORER_URL: HTTPS_URL_RULE,
  KOBAN_CHAIN_ID: { expected: 'a positive integer', isValid: value => /^[1-9]\d*$/.test(value) },
  KOBAN_SETTLEMENT_ADDRESS: {
    expected: 'a nonzero 0x address with a valid checksum',
    isValid: value => value.startsWith('0x') && isAddress(value) && value !== ZeroAddress,
  },
};

/** Throws an error that names every missing or invalid variable of `environment`. */
function validateReleaseEnvironment(environment) {
  const problems = Object.entries(RULES)
    .filter(([name, { isValid }]) => !isValid(environment[name] ?? ''))
    .map(([name, { expected }]) => `${name} must be ${expected}, got ${JSON.stringify(environment[name])}`);
  if (problems.length > 0) {
    throw new Error(`Invalid release environment (see docs/phone.md):\n${problems.join('\n')}`);
  }
}

/** Returns a Metro `cacheVersion` that changes with the variables, so that no bundle holds an earlier build's values. */
function getCacheVersion(environment) {
  return JSON.stringify(Object.keys(RULES).map(name => environment[name]));
}

module.exports = { getCacheVersion, validateReleaseEnvironment };
