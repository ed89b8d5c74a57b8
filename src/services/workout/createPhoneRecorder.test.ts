import { Platform } from 'react-native';
import { createPhoneRecorder } from './createPhoneRecorder';

// Only iOS needs the double. Android imports the real package, which must not throw there.
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual(
    process.env.EXPO_OS === 'ios'
      ? '../../../test/fakes/healthKit'
      : '@kingstinct/react-native-healthkit',
  ),
);

it("records to the platform's own health store", () => {
  const expectedDestination = Platform.select({ ios: 'appleHealth', android: 'healthConnect' });

  expect(createPhoneRecorder().destination).toBe(expectedDestination);
});
