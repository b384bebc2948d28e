/* global jest */
require('react-native-gesture-handler/jestSetup');
require('react-native-skia/jestSetup');

// Without a native view to report insets, the provider would never render its children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
