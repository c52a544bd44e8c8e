import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { configure, renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../src/AppProviders';
import { Routes } from '../src/navigation/routes';
import { UnlockProvider } from '../src/screens/unlock/UnlockProvider';
import { createTestServices } from './services';

const TESTED_ROUTE = 'Tested';
const SCREEN_OPTIONS = { headerShown: false, animation: 'none' };

const Stack = createStackNavigator();

configure({ asyncUtilTimeout: 15_000 });

function EmptyScreen() {
  return null;
}

/** Renders `Component` as the first screen of a stack, inside the app's providers. Every other route is empty. */
export async function renderScreen(Component, { services = createTestServices(), params } = {}) {
  const navigation = createNavigationContainerRef();
  await renderAsync(
    <AppProviders services={services}>
      <UnlockProvider>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name={TESTED_ROUTE} component={Component} initialParams={params} />
            {Object.values(Routes).map(route => (
              <Stack.Screen key={route} name={route} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </UnlockProvider>
    </AppProviders>,
  );
  return { services, navigation, getCurrentRoute: () => navigation.getCurrentRoute() };
}
