import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { Screen } from './Screen';
import { showToast } from './Toast';

jest.useFakeTimers();

beforeEach(async () => {
  await renderScreen(Screen);
  act(() => showToast('Address copied'));
  act(() => jest.advanceTimersByTime(2000));
});

test('removes a toast after 2.5 seconds', () => {
  expect(screen.getByText('Address copied')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(500));

  expect(screen.queryByText('Address copied')).toBeNull();
});

test('restarts the timeout for a toast that replaces another', () => {
  act(() => showToast('PIN changed'));

  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('PIN changed')).toBeOnTheScreen();
});
