import {screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {setUpAppTests} from '../../jest/appDriver';
import {openRoad, pressButton, pressControl} from '../../jest/userActions';

const {launchApp} = setUpAppTests();

test("a pin shows today's score and opens its road", async () => {
  await launchApp({scenario: 'overcast', roads: ['stelvio-pass', 'sella-pass']});
  await pressButton('Map');

  await userEvent.press(await screen.findByLabelText(/^Sella Pass, Score 82 /));

  expect(screen.getByRole('heading', {name: 'Sella Pass'})).toBeVisible();
});

test('a map without roads leads to the catalogue', async () => {
  await launchApp();
  await pressButton('Map');

  await pressButton('Add a pass');

  expect(screen.getByRole('radio', {name: 'Catalogue'})).toBeChecked();
});

describe('without a Maps key', () => {
  const STELVIO_URL = 'geo:46.5286,10.4531?q=46.5286,10.4531';
  const MapView = jest.fn();

  beforeEach(() => {
    Linking.openURL.mockResolvedValue();
    return launchApp({
      roads: ['stelvio-pass'],
      prepare({services}) {
        services.configuration.isMapAvailable = false;
        services.MapView = MapView;
      },
    });
  });

  test('the map screen opens a road in the maps app instead of mounting a map', async () => {
    await pressButton('Map');

    await pressControl('link', /^Stelvio Pass/);

    expect(Linking.openURL).toHaveBeenCalledWith(STELVIO_URL);
    expect(MapView).not.toHaveBeenCalled();
  });

  test('the thumbnail opens the maps app instead of mounting a map', async () => {
    await openRoad('Stelvio Pass');

    await pressControl('link', /^Open in maps app/);

    expect(Linking.openURL).toHaveBeenCalledWith(STELVIO_URL);
    expect(MapView).not.toHaveBeenCalled();
  });
});
