import type { KeyboardComponents } from '@fleet/mobile/platform/components';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

/** A desktop browser has no on-screen keyboard to avoid. */
export const keyboard: KeyboardComponents = { Provider: Fragment, AwareScrollView: ScrollView, AvoidingView: View };
