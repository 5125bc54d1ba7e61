// Registers the router's matchers, and the test doubles that ship with Reanimated, Gesture Handler and FlashList.
import 'expo-router/testing-library';
import '@shopify/flash-list/jestSetup';
import { toast } from 'sonner-native';

afterEach(() => {
  // Toasts are in a module-level store. `dismiss` starts a timer, which would fire during the next test if it were real.
  toast.dismiss();
  // `renderRouter` switches to fake timers.
  jest.useRealTimers();
});
