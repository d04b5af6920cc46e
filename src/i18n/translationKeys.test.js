// t() returns a missing key as its text, so a code without a string would reach the screen.
import {readdirSync, readFileSync} from 'node:fs';
import openApi from '../../server/openapi.json';
import parameters from '../generated/scoringParameters.json';
import {createI18n} from './createI18n';

const REASONS = [
  'ideal',
  'rain',
  'rainChance',
  'wetFromToday',
  'wetFromYesterday',
  'wetFromEarlierDays',
  'crosswind',
  'gusts',
  'coldAndDry',
  'cold',
  'hot',
  'cloud',
];

const i18n = createI18n('en');
const hazardTypes = openApi.components.schemas.Hazard.enum;
const bandNames = parameters.bands.map(({name}) => name);
const sourceText = readdirSync('src', {recursive: true})
  .filter(path => /\.jsx?$/.test(path) && !path.includes('.test.'))
  .map(path => readFileSync(`src/${path}`, 'utf8'))
  .join('\n');

const findSourceCaptures = pattern => Array.from(sourceText.matchAll(pattern), match => match[1]);

test.each([
  ['*', findSourceCaptures(/\bt\('([\w.]+)'/g)],
  ['toasts.*', findSourceCaptures(/\bcode: '(\w+)'/g)],
  ['validation.*', findSourceCaptures(/\berrorCode: '(\w+)'/g)],
  ['hazards.*.name', hazardTypes],
  ['hazards.*.advice', hazardTypes],
  ['bands.*', bandNames],
  ['home.bandToday.*', bandNames],
  ['ridingStyles.*.name', Object.keys(parameters.styles)],
  ['reasons.*', REASONS],
])('each key of the form %s has a string', (template, codes) => {
  const keys = codes.map(code => template.replace('*', code));

  expect(keys).not.toHaveLength(0);
  expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
});
