import fc from 'fast-check';
import {scoreDay} from '../../jest/scoringBuilders';

function buildTenthsArbitrary(min, max) {
  return fc.integer({min: min * 10, max: max * 10}).map(tenths => tenths / 10);
}

/** Mostly `idealValue`: uniform weather would score 0 nearly always, and produce no ties. */
function mixWithIdeal(idealValue, arbitrary, weight = 2) {
  return fc.oneof({arbitrary: fc.constant(idealValue), weight}, arbitrary);
}

const weatherArbitrary = fc.record({
  tempC: mixWithIdeal(22, buildTenthsArbitrary(-5, 42)),
  windKph: mixWithIdeal(0, buildTenthsArbitrary(0, 70)),
  gustKph: mixWithIdeal(0, buildTenthsArbitrary(0, 110)),
  windDeg: fc.nat(359),
  precipMm: mixWithIdeal(0, buildTenthsArbitrary(0, 8), 15),
  chanceRain: mixWithIdeal(0, fc.nat(100)),
  cloudPct: mixWithIdeal(0, fc.nat(100)),
});

const roadArbitrary = fc.record({
  ridingStyle: fc.constantFrom('touring', 'sport'),
  bearingDeg: fc.option(fc.nat(359)),
  shaded: fc.boolean(),
});

const dayInputsArbitrary = fc
  .tuple(roadArbitrary, fc.array(weatherArbitrary, {minLength: 21, maxLength: 21}))
  .map(([road, hours]) => ({...road, rows: hours.map((weather, hour) => ({hour, weather}))}));

function testProperty(name, assertProperty) {
  test(name, () => fc.assert(fc.property(dayInputsArbitrary, assertProperty), {seed: 1}));
}

function scoreChangedDay(inputs, getChanges) {
  const rows = inputs.rows.map(({hour, weather}) => ({
    hour,
    weather: {...weather, ...getChanges(weather)},
  }));
  return scoreDay({...inputs, rows});
}

testProperty('the score is an integer from 0 to 100', inputs => {
  expect(String(scoreDay(inputs).score)).toMatch(/^(\d\d?|100)$/);
});

testProperty('more rain never raises the score', inputs => {
  const wetterDay = scoreChangedDay(inputs, ({precipMm}) => ({precipMm: precipMm + 0.1}));

  expect(wetterDay.score).toBeLessThanOrEqual(scoreDay(inputs).score);
});

testProperty('shade never raises the score', inputs => {
  const unshadedScore = scoreDay({...inputs, shaded: false}).score;

  expect(scoreDay({...inputs, shaded: true}).score).toBeLessThanOrEqual(unshadedScore);
});

testProperty('wind from the opposite direction gives the same score', inputs => {
  const reversedDay = scoreChangedDay(inputs, ({windDeg}) => ({windDeg: (windDeg + 180) % 360}));

  expect(reversedDay.score).toBe(scoreDay(inputs).score);
});

testProperty('cloud does not change the sport score', inputs => {
  const sportInputs = {...inputs, ridingStyle: 'sport'};
  const overcastDay = scoreChangedDay(sportInputs, () => ({cloudPct: 100}));

  expect(overcastDay.score).toBe(scoreDay(sportInputs).score);
});

testProperty("today's score never rises as the day passes", inputs => {
  const scores = ['05', '09', '13', '17', '23'].map(
    hour => scoreDay({...inputs, now: `2026-07-04T${hour}:00:00+02:00`}).score,
  );

  expect(scores).toEqual([...scores].sort((left, right) => right - left));
});

testProperty('the gear has at most two layers', inputs => {
  expect([0, 1, 2]).toContain(scoreDay(inputs).gear.layers);
});

testProperty('the gear has exactly one visor', inputs => {
  expect(scoreDay(inputs).gear.accessories.filter(name => name.endsWith('Visor'))).toHaveLength(1);
});

testProperty('hazards do not change the score', inputs => {
  const icyDay = scoreChangedDay(inputs, () => ({hazards: ['ice']}));

  expect(icyDay.score).toBe(scoreDay(inputs).score);
});
