import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {computeDayScores} from '../src/scoring';

const FORECAST_COUNT = 1000;
const DAYS_PER_FORECAST = 10;

function generateServerCases() {
  const output = execFileSync(
    '.venv/bin/python',
    ['-m', 'tests.scoring.random_days', String(FORECAST_COUNT)],
    {cwd: path.join(__dirname, '../server'), encoding: 'utf8', maxBuffer: Infinity},
  );
  return output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('the app and the server give the same score and window on 10,000 random days', () => {
  const cases = generateServerCases();

  expect(cases).toHaveLength(FORECAST_COUNT);
  for (const {hours, options, scoredDays} of cases) {
    const days = computeDayScores(hours, options).slice(0, DAYS_PER_FORECAST);

    expect(days.filter(day => day.score !== null)).toMatchObject(scoredDays);
  }
});
