import { createStackNavigator } from '@react-navigation/stack';
import { Routes } from '../../navigation/routes';
import { useStackOptions } from '../../navigation/stackOptions';
import { BiometricsSetupScreen } from './BiometricsSetupScreen';
import { ImportReviewScreen } from './import/ImportReviewScreen';
import { ImportWalletScreen } from './import/ImportWalletScreen';
import { OnboardingProvider } from './OnboardingContext';
import { PhraseQuizScreen } from './PhraseQuizScreen';
import { PinSetupScreen } from './PinSetupScreen';
import { RecoveryPhraseScreen } from './RecoveryPhraseScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createStackNavigator();

/** Creates or imports a wallet, be it the first or another. */
export function OnboardingNavigator() {
  const screenOptions = useStackOptions();

  return (
    <OnboardingProvider>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name={Routes.WELCOME} component={WelcomeScreen} />
        <Stack.Screen name={Routes.RECOVERY_PHRASE} component={RecoveryPhraseScreen} />
        <Stack.Screen name={Routes.PHRASE_QUIZ} component={PhraseQuizScreen} />
        <Stack.Screen name={Routes.IMPORT_WALLET} component={ImportWalletScreen} />
        <Stack.Screen name={Routes.IMPORT_REVIEW} component={ImportReviewScreen} />
        <Stack.Screen name={Routes.PIN_SETUP} component={PinSetupScreen} />
        <Stack.Screen name={Routes.BIOMETRICS_SETUP} component={BiometricsSetupScreen} />
      </Stack.Navigator>
    </OnboardingProvider>
  );
}
