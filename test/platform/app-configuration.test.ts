import Constants from 'expo-constants';
import { readAppConfiguration } from '../../src/platform/app-configuration';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('accepts a backend on the local network, with no other setting', () => {
  Constants.expoConfig.extra = { backendUrl: 'http://192.168.1.20:3000' };

  expect(readAppConfiguration()).toEqual({ backendUrl: 'http://192.168.1.20:3000' });
});

test('names BACKEND_URL when it is missing', () => {
  Constants.expoConfig.extra = {};

  expect(readAppConfiguration).toThrow('BACKEND_URL must be set');
});
