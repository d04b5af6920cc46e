// The server's tests run the same file.
import {scoreDay} from '../../jest/scoringBuilders';
import {cases, defaults} from '../../server/tests/scoring/cases.json';

describe.each(['touring', 'sport'])('%s score and window', ridingStyle => {
  test.each(cases)('$name', ({expectedScores, expectedWindow, ...inputs}) => {
    const day = scoreDay({...defaults, ...inputs, ridingStyle});

    expect(day.score).toBe(expectedScores[ridingStyle]);
    expect([day.bestWindowStart, day.bestWindowEnd]).toEqual(expectedWindow);
  });
});
