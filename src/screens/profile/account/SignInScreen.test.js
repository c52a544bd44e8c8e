import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createServicesWithFakeApi, TEST_EMAIL } from '../../../../test/account';
import { renderScreen } from '../../../../test/render';
import { ApiError } from '../../../api/httpClient';
import { selectEmail } from '../../../slices/accountSlice';
import { SignInScreen } from './SignInScreen';

async function renderSignIn() {
  const navigation = { isFocused: () => true, goBack: jest.fn() };
  const services = createServicesWithFakeApi();
  await renderScreen(() => <SignInScreen navigation={navigation} />, { services });
  return { ...services, navigation };
}

async function requestCode(text = TEST_EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Email'), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send code' }));
}

function enterCode(code) {
  return fireEventAsync.changeText(screen.getByLabelText('Sign-in code'), code);
}

afterEach(() => jest.useRealTimers());

test('signs in with the address trimmed and in lower case', async () => {
  const { fakeApi, store } = await renderSignIn();
  await requestCode(' Trader@Example.com ');

  await enterCode(fakeApi.state.signInCode);

  expect(selectEmail(store.getState())).toBe(TEST_EMAIL);
});

test('returns to the previous screen after signing in', async () => {
  const { fakeApi, navigation } = await renderSignIn();
  await requestCode();

  await enterCode(fakeApi.state.signInCode);

  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test('says that email is unavailable and keeps the address', async () => {
  const { accountApi } = await renderSignIn();
  const error = new ApiError('email_unavailable', 'We can’t send email right now.', 503);
  jest.spyOn(accountApi, 'requestSignInCode').mockRejectedValue(error);

  await requestCode();

  expect(screen.getByRole('alert')).toHaveTextContent(error.message);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});

test('clears a wrong code', async () => {
  await renderSignIn();
  await requestCode();

  await enterCode('000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong code/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('retries the same code after a connection failure', async () => {
  const { fakeApi, store } = await renderSignIn();
  await requestCode();
  fakeApi.isOffline = true;
  await enterCode(fakeApi.state.signInCode);

  fakeApi.isOffline = false;
  await fireEventAsync.press(screen.getByRole('button', { name: 'Continue' }));

  expect(selectEmail(store.getState())).toBe(TEST_EMAIL);
});

test('offers Resend code after 30 seconds', async () => {
  await renderSignIn();
  jest.useFakeTimers();
  await requestCode();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});
