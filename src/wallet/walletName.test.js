import { createWalletName, parseWalletName } from './walletName';

test('skips a default name that is in use', () => {
  expect(createWalletName([{ name: 'Main wallet' }, { name: 'Wallet 3' }])).toBe('Wallet 4');
});

test('collapses white space in a name', () => {
  expect(parseWalletName('  Long \n term ', [])).toBe('Long term');
});

test.each([
  ['a blank name', ' ', 'empty_name'],
  ['31 characters', 'a'.repeat(31), 'name_too_long'],
  ['the name of another wallet', 'SAVINGS', 'duplicate_name'],
])('rejects %s', (_, text, code) => {
  expect(() => parseWalletName(text, [{ name: 'Savings' }])).toThrow(expect.objectContaining({ code }));
});
