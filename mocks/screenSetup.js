jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack and react-native-notifier trigger these in every test.
const LIBRARY_WARNING =
  /^(InteractionManager|SafeAreaView) has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...rest) => {
  if (!LIBRARY_WARNING.test(message)) {
    printWarning(message, ...rest);
  }
};
