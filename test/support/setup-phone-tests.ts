import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// expo-router's testing library installs this mock, which lacks APIs that the sheets call.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
