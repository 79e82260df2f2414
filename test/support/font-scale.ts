import { Dimensions } from 'react-native';

/** Sets the system text size for the rest of the test file. React Native's Jest preset reports 2. */
export function mockFontScale(fontScale: number) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 640, scale: 2, fontScale });
}
