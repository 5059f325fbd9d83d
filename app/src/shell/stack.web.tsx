import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Stack as NativeStack } from './stack';

/**
 * The screens, one over another. In a browser, native-stack does the same, but brings headers and animations that
 * no screen here uses, and drops the layout of a covered screen. web/page.css hides one in a way that keeps that.
 */
function Pile(options: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, options);
  return render(
    state.routes.map(({ key }, at) => (
      <View key={key} aria-hidden={at !== state.index} style={StyleSheet.absoluteFill}>
        {descriptors[key]!.render()}
      </View>
    )),
  );
}

export const Stack: typeof NativeStack = createNavigatorFactory(Pile)();
