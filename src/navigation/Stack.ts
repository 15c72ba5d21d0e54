import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

/** Screens draw their own headers. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A form slides up but is not a native modal, which iOS presents outside the app's root view. */
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by merging
  interface RootNavigator extends RootStack {}
}
