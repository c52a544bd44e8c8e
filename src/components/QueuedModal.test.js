import { act, screen, within } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { QueuedModal } from './QueuedModal';
import { showToast } from './Toast';

jest.useFakeTimers();

function ScreenWithModal() {
  return <QueuedModal isVisible testID="modal" />;
}

test('shows a toast inside the open modal', async () => {
  await renderScreen(ScreenWithModal);

  act(() => showToast('Address copied'));

  expect(within(screen.getByTestId('modal')).getByText('Address copied')).toBeOnTheScreen();
});

test('hides the open modal from the app switcher', async () => {
  const { services } = await renderScreen(ScreenWithModal);

  act(() => services.platform.appState.emit('inactive'));

  expect(within(screen.getByTestId('modal')).getByLabelText('Koban is hidden')).toBeOnTheScreen();
});
