import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { IsDestination, useTheme } from '../ui';
import { isDestination } from './destinations';
import { ErrorBoundary } from './ErrorBoundary';
import { navigation } from './navigation';
import { PATHS, type RouteName, type Routes } from './routes';
import type { Screens } from './screens';

const Stack = createNativeStackNavigator();

interface Props {
  screens: Screens;
  home: RouteName;
  /** Start at home, whatever the browser's address says. */
  fromHome?: boolean;
  /** What surrounds the screens. It is told the names of the open ones, bottom first. */
  Frame?: ComponentType<{ open: string[]; children: ReactNode }>;
}

export const Navigator = memo(function Navigator({ screens, home, fromHome, Frame }: Props) {
  const theme = useTheme();

  const { linking, stack } = useMemo(() => {
    const names = Object.keys(screens) as RouteName[];
    const linking: LinkingOptions<Routes> = {
      enabled: Platform.OS === 'web',
      prefixes: [],
      config: {
        path: 'app',
        initialRouteName: home,
        screens: Object.fromEntries(names.map((name) => [name, PATHS[name]])),
      },
    };
    const stack = (
      <Stack.Navigator
        initialRouteName={home}
        layout={
          Frame &&
          (({ state, children }) => <Frame open={state.routes.map(({ name }) => name)}>{children}</Frame>)
        }
        screenOptions={({ route }) => ({
          headerShown: false,
          // Under a card, a browser drops a screen's layout. web/page.css hides it in a way that keeps that.
          presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
          animation: isDestination(route.name) ? 'none' : 'default',
        })}
        screenLayout={({ route, children }) => (
          <IsDestination value={isDestination(route.name)}>
            <ErrorBoundary>{children}</ErrorBoundary>
          </IsDestination>
        )}
      >
        {names.map((name) => (
          <Stack.Screen key={name} name={name} component={screens[name] as ComponentType} />
        ))}
      </Stack.Navigator>
    );
    return { linking, stack };
  }, [screens, home, Frame]);

  const colours = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.paper } }),
    [theme],
  );
  return (
    <NavigationContainer
      ref={navigation}
      theme={colours}
      linking={linking}
      initialState={fromHome ? { routes: [{ name: home }] } : undefined}
      documentTitle={{ enabled: false }}
    >
      {stack}
    </NavigationContainer>
  );
});
