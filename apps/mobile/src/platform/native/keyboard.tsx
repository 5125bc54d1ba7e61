import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';
import type { KeyboardComponents } from '../components';

function AvoidingView(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

export const keyboard: KeyboardComponents = {
  Provider: KeyboardProvider,
  AwareScrollView: KeyboardAwareScrollView,
  AvoidingView,
};
