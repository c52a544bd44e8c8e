import {
  NavigationContainer,
  StackRouter,
  createNavigationContainerRef,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { configure, renderAsync } from '@testing-library/react-native';
import { View } from 'react-native';
import { AppProviders } from '../src/AppProviders';
import { Routes } from '../src/navigation/routes';
import { UnlockProvider } from '../src/screens/unlock/UnlockProvider';
import { createTestServices } from './services';

const TESTED_ROUTE = 'Tested';

/** A stack without transitions, whose timers would outlive a test. Covered screens stay mounted but hidden. */
function InstantStack(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map((route, index) => (
        <View key={route.key} aria-hidden={index !== state.index}>
          {descriptors[route.key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(InstantStack)();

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
          <Stack.Navigator>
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
