import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 15000 });

// The preset reports version 1000, for which React Navigation uses the deprecated InteractionManager.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

// These tests run the real services, whose reads finish at any time, and wait for what users see.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
