import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The library takes a global Buffer to mean that TextDecoder is Node's, but here it is Expo's, which
// reads only UTF-8. A phone has no Buffer.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    Object.assign(globalThis, { Buffer });
  }
});
