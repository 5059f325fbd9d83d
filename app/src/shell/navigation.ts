import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { RouteName, Routes } from './routes';

/** For navigating from outside a screen. It is ready once the navigator has mounted. */
export const navigation = createNavigationContainerRef<Routes>();

/** Every destination sits directly on Today, so Back leads there and then out of the app. */
export function goToDestination(name: RouteName): void {
  // The rest of the state stays as it is, so that Today is not drawn again.
  navigation.dispatch((state) => {
    const today = state.routes.find((route) => route.name === 'Today') ?? { name: 'Today' };
    const routes = name === 'Today' ? [today] : [today, { name }];
    return CommonActions.reset({ ...state, index: routes.length - 1, routes });
  });
}
