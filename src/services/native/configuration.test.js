import {Platform} from 'react-native';
import {nativeEnvironment} from '../../../jest/phoneModules';
import {readConfiguration} from './configuration';

const DEFAULT_API_URL = 'http://localhost:8000';

afterEach(() => jest.restoreAllMocks());

test('a missing API address throws an error that names DRYLINE_API_URL', () => {
  expect(() => readConfiguration()).toThrow('DRYLINE_API_URL');
});

test('the default address applies when DRYLINE_API_URL is empty', () => {
  expect(readConfiguration(DEFAULT_API_URL).apiUrl).toBe(DEFAULT_API_URL);
});

test('DRYLINE_API_URL overrides the default address', () => {
  jest.replaceProperty(nativeEnvironment, 'DRYLINE_API_URL', 'https://dryline.example');

  expect(readConfiguration(DEFAULT_API_URL).apiUrl).toBe('https://dryline.example');
});

test('a trailing slash is removed from the API address', () => {
  expect(readConfiguration(`${DEFAULT_API_URL}/`).apiUrl).toBe(DEFAULT_API_URL);
});

test.each([
  {platform: 'ios', mapsKey: '', expected: true},
  {platform: 'android', mapsKey: '', expected: false},
  {platform: 'android', mapsKey: 'maps-key', expected: true},
])(
  'isMapAvailable is $expected on $platform with key "$mapsKey"',
  ({platform, mapsKey, expected}) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.replaceProperty(nativeEnvironment, 'GOOGLE_MAPS_API_KEY', mapsKey);

    expect(readConfiguration(DEFAULT_API_URL).isMapAvailable).toBe(expected);
  },
);
