import { inspect } from 'node:util';
import { addListener } from '@reduxjs/toolkit';
import { act } from '@testing-library/react-native';
import { parseEther, Wallet } from 'ethers';
import { prepareTransaction } from '../src/actions/transactionActions';
import { Button } from '../src/components/Button';
import { ETHER } from '../src/ethereum/catalog';
import { createSendIntent } from '../src/ethereum/intents';
import { useSubmitTransaction } from '../src/hooks/useSubmitTransaction';
import { renderScreen } from './render';
import { createTestServices } from './services';
import { enterPin, TEST_ADDRESS, TEST_PIN } from './wallet';
import {
  choosePin,
  launchApp,
  openAddWallet,
  pressControl,
  readPhrase,
  submitPhrase,
  TEST_PHRASE,
} from './walletFlows';

function SubmitScreen({ route }) {
  const submitTransaction = useSubmitTransaction();
  return <Button label="Submit" onPress={() => submitTransaction(route.params.request)} />;
}

async function createWallet() {
  await pressControl('Create wallet');
  const phrase = await readPhrase();
  await pressControl('Back up later');
  await choosePin();
  return Wallet.fromPhrase(phrase);
}

async function importWallet() {
  await openAddWallet();
  await pressControl('Import wallet');
  await submitPhrase(TEST_PHRASE);
  await pressControl('Import this wallet');
  await enterPin();
  return Wallet.fromPhrase(TEST_PHRASE);
}

async function sendEther(services, sender) {
  services.chainApi.setBalance(sender.address, ETHER.address, parseEther('1').toString());
  const intent = createSendIntent({ token: ETHER, recipient: TEST_ADDRESS, amount: parseEther('0.5') });
  const request = await act(() => services.store.dispatch(prepareTransaction(intent)));
  await renderScreen(SubmitScreen, { services, params: { request } });
  await pressControl('Submit');
  await enterPin();
  expect(services.chainApi.getPooledTransactions()).toHaveLength(1);
}

function listCalls(mockedObject) {
  return Object.values(mockedObject)
    .filter(jest.isMockFunction)
    .map(mockFunction => mockFunction.mock.calls);
}

test('creating, importing and signing leak no phrase, key or PIN', async () => {
  jest.useFakeTimers();
  ['debug', 'error', 'info', 'log', 'warn'].forEach(level => jest.spyOn(console, level));
  const services = createTestServices();
  const { chainApi, marketApi, platform, socket, store } = services;
  const actions = [];
  store.dispatch(addListener({ predicate: () => true, effect: action => actions.push(action) }));
  await launchApp(services);
  await act(async () => socket.open());

  const wallets = [await createWallet(), await importWallet()];
  await sendEther(services, wallets[1]);

  const sinks = [platform.storage, platform.secureStorage, platform.clipboard, console, chainApi, marketApi, socket];
  const recordedText = inspect([store.getState(), actions, sinks.map(listCalls)], {
    depth: null,
    maxArrayLength: null,
    maxStringLength: null,
  });
  for (const { address, mnemonic, privateKey } of wallets) {
    expect(recordedText).toContain(address);
    expect(recordedText).not.toContain(mnemonic.phrase);
    expect(recordedText).not.toContain(privateKey.slice(2));
  }
  expect(recordedText).not.toMatch(new RegExp(`\\b${TEST_PIN}\\b`));
});
