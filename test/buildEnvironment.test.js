import { execFileSync } from 'node:child_process';
import { getCacheVersion, validateReleaseEnvironment } from '../buildEnvironment';

const ENVIRONMENT = {
  KOBAN_API_URL: 'https://api.example.com',
  KOBAN_CHAIN_ID: '1',
  KOBAN_EXPLORER_URL: 'https://explorer.example.com',
  KOBAN_SETTLEMENT_ADDRESS: '0x5FbDB2315678afecb367f032d93F642f64180aa3',
};

function compileReleaseEntryPoint(environment) {
  const script = "require('@babel/core').transformFileSync('index.js').code";
  const options = { env: { ...environment, BABEL_ENV: 'production' }, encoding: 'utf8', stdio: 'pipe' };
  return execFileSync(process.execPath, ['--print', script], options);
}

test('a release build inlines the environment', () => {
  expect(compileReleaseEntryPoint(ENVIRONMENT)).toContain('apiUrl:"https://api.example.com"');
});

test('a release build fails without the environment', () => {
  expect(() => compileReleaseEntryPoint({})).toThrow('KOBAN_API_URL must be an https:// URL');
});

test.each([
  ['KOBAN_API_URL', 'http://api.example.com'],
  ['KOBAN_EXPLORER_URL', 'https://explorer.example.com/'],
  ['KOBAN_CHAIN_ID', 'mainnet'],
  ['KOBAN_SETTLEMENT_ADDRESS', ENVIRONMENT.KOBAN_SETTLEMENT_ADDRESS.replace('F', 'f')],
])('refuses %s=%s', (name, value) => {
  expect(() => validateReleaseEnvironment({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('the cache version changes with a value', () => {
  expect(getCacheVersion({ ...ENVIRONMENT, KOBAN_CHAIN_ID: '11155111' })).not.toBe(getCacheVersion(ENVIRONMENT));
});
