// Registers the router's matchers, and the test doubles that ship with Reanimated, Gesture Handler and FlashList.
import 'expo-router/testing-library';
import '@shopify/flash-list/jestSetup';

// `renderRouter` switches to fake timers.
afterEach(() => jest.useRealTimers());
