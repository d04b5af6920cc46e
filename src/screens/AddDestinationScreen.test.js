import {fireEvent, screen} from '@testing-library/react-native';
import {setPhoneLanguage, setUpAppTests} from '../../jest/appDriver';
import {buildServiceError} from '../../jest/storeBuilders';
import {
  addCatalogRoad,
  enterText,
  findScoredRow,
  pressButton,
  searchPlaces,
} from '../../jest/userActions';

const {devServer, launchApp, setAirplaneMode, setClock} = setUpAppTests();

const getFirstResult = () => screen.getAllByRole('button', {name: / · /})[0];

describe('the catalogue tab', () => {
  test('finds a road by its alias', async () => {
    await launchApp();
    await pressButton('Add a road');

    await enterText('Pass, road or country', 'stilfser');

    expect(getFirstResult()).toHaveAccessibleName(/^Stelvio Pass, Italy · 2,758\sm/);
  });

  test('shows German country names on a German phone', async () => {
    setPhoneLanguage('de');
    await launchApp();
    await pressButton('Strecke hinzufügen');

    await enterText('Pass, Straße oder Land', 'furka schweiz');

    expect(getFirstResult()).toHaveAccessibleName(/^Furka Pass, Schweiz/);
  });

  test('tags a road in the months of its usual closure', async () => {
    await setClock('2027-01-15T12:00Z');
    await launchApp();
    await pressButton('Add a road');

    await enterText('Pass, road or country', 'stelvio');

    expect(getFirstResult()).toHaveTextContent(/Usually closed/);
  });

  test('a double tap saves the road once, without "Already saved"', async () => {
    await launchApp();
    await pressButton('Add a road');
    await enterText('Pass, road or country', 'stelvio');
    const row = getFirstResult();

    fireEvent.press(row);
    fireEvent.press(row);

    expect(await findScoredRow('Stelvio Pass')).toBeVisible();
    expect(screen.queryByText('Already saved')).toBeNull();
  });

  test('a query without a match carries over to the search tab', async () => {
    await launchApp();
    await pressButton('Add a road');
    await enterText('Pass, road or country', 'Muenchen');

    await pressButton('Search all places');

    expect(await screen.findByRole('button', {name: /^Munich, Bavaria/})).toBeVisible();
  });
});

describe('"Near me"', () => {
  test('sorts by distance and shows it', async () => {
    await launchApp();
    await pressButton('Add a road');

    await pressButton('Near me');

    expect(getFirstResult()).toHaveAccessibleName(/^Stelvio Pass, .* 9\skm away/);
  });

  test('asks for the position only on the tap', async () => {
    const {services} = await launchApp();
    const getCurrentPosition = jest.spyOn(services.location, 'getCurrentPosition');

    await pressButton('Add a road');

    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  test.each([
    ['denied', /^Location is not allowed/],
    ['unavailable', /^Location is off/],
    ['timeout', /^Your position took too long/],
  ])('falls back to name order and says so on "%s"', async (code, expectedMessage) => {
    const {services} = await launchApp();
    jest.spyOn(services.location, 'getCurrentPosition').mockRejectedValue(buildServiceError(code));
    await pressButton('Add a road');

    await pressButton('Near me');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getFirstResult()).toHaveAccessibleName(/^Abra Málaga/);
  });
});

describe('the search tab', () => {
  test('saves a place that is not in the catalogue', async () => {
    await launchApp();
    await searchPlaces('Bormio Italy');

    await pressButton(/^Bormio, Lombardy/);

    expect(await findScoredRow('Bormio')).toBeVisible();
  });

  test('Stelvio saved from the catalogue and then from search gives "Already saved"', async () => {
    await launchApp();
    await addCatalogRoad('Stelvio Pass');
    await searchPlaces('Stelvio');

    await pressButton(/^Stelvio Pass, Lombardy/);

    expect(await screen.findByText('Already saved')).toBeVisible();
  });

  test.each([
    ['no match', 'qqqzzz', 'No place found'],
    ['a latitude over 90', '95.1, 10.4', /^Latitude must be between −90 and 90/],
    ['101 characters', 'a'.repeat(101), 'Use at most 100 characters.'],
  ])('explains a query with %s', async (_description, query, expectedMessage) => {
    await launchApp();

    await searchPlaces(query);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('offers a retry after a server error', async () => {
    await devServer.setState({isFailing: true});
    await launchApp();
    await searchPlaces('Bormio');
    await screen.findByText('Search unavailable');
    await devServer.setState({isFailing: false});

    await pressButton('Retry');

    expect(await screen.findByRole('button', {name: /^Bormio, Lombardy/})).toBeVisible();
  });

  test('says that it is offline, and searches on reconnection', async () => {
    await launchApp();
    await setAirplaneMode(true);
    await searchPlaces('Bormio');
    await screen.findByText("You're offline");

    await setAirplaneMode(false);

    expect(await screen.findByRole('button', {name: /^Bormio, Lombardy/})).toBeVisible();
  });
});
