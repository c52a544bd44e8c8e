import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { Text } from '../../components/Text';
import { ErrorBoundary } from './ErrorBoundary';

jest.useFakeTimers();

async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation();
  const renderContent = jest.fn(() => {
    throw new Error('unexpected 1.5');
  });
  const Content = () => renderContent();
  const GuardedContent = () => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  );
  const sendCrashReport = jest.fn().mockResolvedValue();
  await renderScreen(GuardedContent, { services: createTestServices({ crashReportApi: { sendCrashReport } }) });
  return { renderContent, sendCrashReport };
}

test('mounts the app again on Restart', async () => {
  const { renderContent } = await renderCrashedApp();
  renderContent.mockReturnValue(<Text>Home</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Restart Koban' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('sends no report while the user only reviews it', async () => {
  const { sendCrashReport } = await renderCrashedApp();

  await userEvent.press(screen.getByRole('button', { name: 'Review a crash report' }));

  expect(sendCrashReport).not.toHaveBeenCalled();
});

test('sends the redacted report once the user agrees', async () => {
  const { sendCrashReport } = await renderCrashedApp();
  await userEvent.press(screen.getByRole('button', { name: 'Review a crash report' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Send report' }));

  expect(sendCrashReport).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'unexpected […]', deviceModel: 'Test phone' }),
  );
});
