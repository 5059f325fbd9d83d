import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteName, Routes } from './routes';

/** For navigating from outside a screen. It is ready once the navigator has mounted. */
export const navigation = createNavigationContainerRef<Routes>();

/** Every destination sits directly on Today, so Back leads there and then out of the app. */
export function goToDestination(name: RouteName): void {
  const today = {
    name: 'Today',
    key: navigation.getRootState()?.routes.find((route) => route.name === 'Today')?.key,
  };
  const routes = name === 'Today' ? [today] : [today, { name }];
  navigation.reset({ index: routes.length - 1, routes });
}
