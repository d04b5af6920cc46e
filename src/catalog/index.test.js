import {findRoad} from '.';

test('finds a road by its ID', () => {
  expect(findRoad('stelvio-pass')).toMatchObject({name: 'Stelvio Pass', elevationM: 2758});
});

test.each([null, 'unknown-pass'])('finds no road for the ID %s', catalogId => {
  expect(findRoad(catalogId)).toBeUndefined();
});
