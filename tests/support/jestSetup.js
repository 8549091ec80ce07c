import fc from 'fast-check';

fc.configureGlobal({seed: 20270110});

// The safe-area provider renders nothing until native code reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./IosModal'));
