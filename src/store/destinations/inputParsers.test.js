import fc from 'fast-check';
import {parseBearing, parseName, parseWebcamUrl, truncateName} from './inputParsers';

test.each([
  ['  Stelvio \n Pass ', {value: 'Stelvio Pass'}],
  ['Gavia\u0000\ud83c', {value: 'Gavia'}],
  ['🏍'.repeat(60), {value: '🏍'.repeat(60)}],
  ['🏍\udc00', {value: '🏍'}],
  ['a'.repeat(61), {errorCode: 'nameTooLong'}],
  [' \t\u0085', {errorCode: 'nameEmpty'}],
  ['\u200b', {errorCode: 'nameEmpty'}],
])('parses the name %j', (text, expected) => {
  expect(parseName(text)).toEqual(expected);
});

test('truncates any text that starts with a letter to a valid name', () => {
  const texts = fc.string({unit: 'binary', maxLength: 120, size: 'max'});
  fc.assert(
    fc.property(texts, text => {
      const name = truncateName(`a${text}`);
      expect(parseName(name)).toEqual({value: name});
    }),
    {seed: 1},
  );
});

test.each([
  ['', null],
  ['0', 0],
  ['080', 80],
  [' 80° ', 80],
  ['359', 359],
])('accepts the bearing %j', (text, value) => {
  expect(parseBearing(text)).toEqual({value});
});

test.each(['360', '-1', '12.5', '1e2', 'north', '°'])('rejects the bearing %j', text => {
  expect(parseBearing(text)).toEqual({errorCode: 'bearingInvalid'});
});

test.each([
  [' ', null],
  ['https://cam.example.com/pass.jpg?size=2', 'https://cam.example.com/pass.jpg?size=2'],
  ['HTTPS://cam.example.com', 'https://cam.example.com'],
  ['cam.example.com:8443/live', 'https://cam.example.com:8443/live'],
  ['großglockner.example', 'https://großglockner.example'],
])('accepts the webcam address %j', (text, value) => {
  expect(parseWebcamUrl(text)).toEqual({value});
});

test.each([
  ['http://cam.example.com', 'webcamNotHttps'],
  ['file:///photos/pass.jpg', 'webcamNotHttps'],
  ['data:text/html,pass', 'webcamNotHttps'],
  ['https://', 'webcamInvalid'],
  ['stelvio webcam', 'webcamInvalid'],
  ['https://cam.example.com@other.example', 'webcamInvalid'],
])('rejects the webcam address %j as %s', (text, errorCode) => {
  expect(parseWebcamUrl(text)).toEqual({errorCode});
});
