import { PixelRatio, Text, TextInput } from 'react-native';
import type { TextComponents } from '../components';

export const text: TextComponents = { Text, TextInput, getFontScale: () => PixelRatio.getFontScale() };
