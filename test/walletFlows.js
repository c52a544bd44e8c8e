/* eslint-env jest */
import { act, configure, fireEvent, renderAsync, screen, within } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestServices } from './services';
import { TEST_PIN } from './wallet';

export const TEST_PHRASE = 'test test test test test test test test test test test junk';

configure({ asyncUtilTimeout: 15_000 });

/** Renders the whole app and resolves to its services. */
export async function launchApp(services = createTestServices()) {
  await renderAsync(<App services={services} />);
  return services;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, since it may be waiting for the PIN.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function choosePin(pin = TEST_PIN) {
  await typeText('New PIN', pin);
  await typeText('Confirm PIN', pin);
}

/** Resolves to the recovery phrase on screen. */
export async function readPhrase() {
  const cells = await screen.findAllByRole('listitem');
  return cells.map(cell => within(cell).getByText(/[a-z]/).props.children).join(' ');
}

/** Answers the backup quiz from `phrase`, or with wrong words, and submits it. */
export async function submitQuiz(phrase, { isCorrect = true } = {}) {
  for (const [index, word] of phrase.split(' ').entries()) {
    const question = screen.queryByLabelText(`Word ${index + 1}`);
    if (question) {
      const answer = within(question).getByRole('radio', { name: word });
      const choices = within(question).getAllByRole('radio');
      fireEvent.press(isCorrect ? answer : choices.find(choice => choice !== answer));
    }
  }
  await pressControl('Confirm backup');
}

/** Goes from the Import wallet screen to the address review. */
export async function submitPhrase(phrase) {
  await typeText('Recovery phrase', phrase);
  await pressControl('Continue');
}

/** Goes from Home to the screen that offers Create wallet and Import wallet. */
export async function openAddWallet() {
  await pressControl(/Main wallet/);
  await pressControl('Add wallet');
}
