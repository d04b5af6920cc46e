import {screen, waitFor} from '@testing-library/react-native';
import {buildSavedRoad, returnToForeground, setUpAppTests} from '../jest/appDriver';
import {
  enterText,
  findScoredRow,
  openRoad,
  pressButton,
  pressDay,
  toggleAlerts,
} from '../jest/userActions';

const FIVE_ROADS = ['stelvio-pass', 'gavia-pass', 'sella-pass', 'furka-pass', 'tonale-pass'];
const THREE_ROADS = FIVE_ROADS.slice(0, 3);

const {devServer, launchApp, launchWithWeather} = setUpAppTests();

const buildAlertedRoad = catalogId => buildSavedRoad(catalogId, {alertsOn: true});

async function listAlertedNamesOnServer() {
  const [{destinations}] = await devServer.listDevices();
  return destinations.filter(({alertsOn}) => alertsOn).map(({name}) => name);
}

async function lapsePremium(controls) {
  await controls.lapseSubscription();
  await returnToForeground();
}

describe('a purchase resumes the interrupted action', () => {
  test('from "+" to the catalogue', async () => {
    await launchApp({roads: THREE_ROADS});
    await pressButton('Add a road');

    await pressButton('Subscribe');

    expect(await screen.findByRole('radio', {name: 'Catalogue'})).toBeVisible();
  });

  test('from a save that met the limit to the saved road', async () => {
    const {controls} = await launchApp({roads: THREE_ROADS, isPremium: true});
    await pressButton('Add a road');
    await lapsePremium(controls);
    await enterText('Pass, road or country', 'Furka');
    await pressButton(/^Furka Pass/);

    await pressButton('Subscribe');

    expect(await findScoredRow('Furka Pass')).toBeVisible();
  });

  test('from a locked day to that day', async () => {
    await launchWithWeather();
    await openRoad('Stelvio Pass');
    await pressDay(5);

    await pressButton('Subscribe');

    expect(await screen.findByRole('tab', {selected: true})).toHaveAccessibleName(/^Wednesday 8/);
  });

  test('from a second alert toggle to that alert', async () => {
    await launchApp({roads: [buildAlertedRoad('stelvio-pass'), 'sella-pass']});
    await openRoad('Sella Pass');
    await toggleAlerts();

    await pressButton('Subscribe');

    expect(await screen.findByRole('switch', {checked: true})).toBeVisible();
  });
});

describe('a lapse with five roads', () => {
  beforeEach(async () => {
    const {controls} = await launchApp({roads: FIVE_ROADS.map(buildAlertedRoad), isPremium: true});
    await waitFor(async () => expect(await listAlertedNamesOnServer()).toHaveLength(5));
    await lapsePremium(controls);
  });

  test('keeps all five', () => {
    expect(screen.getAllByRole('button', {name: / Pass, /})).toHaveLength(5);
  });

  test("leaves only the first road's alert on the server", async () => {
    await waitFor(async () => expect(await listAlertedNamesOnServer()).toEqual(['Stelvio Pass']));
  });

  test.each(['Furka Pass', 'Tonale Pass'])('makes %s read-only', async name => {
    await openRoad(name);

    expect(screen.getByText(/^The free plan edits your first 3 roads/)).toBeVisible();
    expect(screen.queryByText('Edit or delete')).toBeNull();
  });

  test('a deletion makes the next road editable', async () => {
    await openRoad('Sella Pass');
    await pressButton('Edit or delete');
    await pressButton('Delete road');
    await pressButton('Delete');

    await openRoad('Furka Pass');

    expect(screen.getByText('Edit or delete')).toBeVisible();
  });

  test('a read-only road can be deleted', async () => {
    await openRoad('Tonale Pass');

    await pressButton('Delete road');
    await pressButton('Delete');

    expect(screen.getAllByRole('button', {name: / Pass, /})).toHaveLength(4);
  });

  test('a renewal makes a read-only road editable', async () => {
    await openRoad('Tonale Pass');

    await pressButton('Renew Premium');
    await pressButton('Subscribe');

    expect(await screen.findByText('Edit or delete')).toBeVisible();
  });
});
