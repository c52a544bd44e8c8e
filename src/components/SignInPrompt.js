import { useNavigation } from '@react-navigation/native';
import { Routes } from '../navigation/routes';
import { ProfileArt } from './art/ProfileArt';
import { SessionExpiredNotice } from './SessionExpiredNotice';
import { StateView } from './StateView';

/** Replaces content that needs a profile. The sign-in screen returns to the current one. */
export function SignInPrompt({ art = <ProfileArt />, title, message }) {
  const navigation = useNavigation();
  const action = { label: 'Sign in', onPress: () => navigation.navigate(Routes.SIGN_IN) };

  return (
    <StateView art={art} title={title} message={message} action={action}>
      <SessionExpiredNotice />
    </StateView>
  );
}
