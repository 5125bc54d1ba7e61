// Registers the router's matchers, and the test doubles that ship with Reanimated, Gesture Handler and FlashList.
import 'expo-router/testing-library';
import '@shopify/flash-list/jestSetup';
import { toast } from 'sonner-native';

// Toasts live in a module-level store.
beforeEach(() => void toast.dismiss());

// `renderRouter` switches to fake timers.
afterEach(() => jest.useRealTimers());
