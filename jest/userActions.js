// What a rider does on the screens of the rendered App. A `name` is a string or a RegExp.
import {screen, userEvent, waitFor} from '@testing-library/react-native';

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);
export const toggleAlerts = () => pressControl('switch', /^Ride day alerts/);

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Finds the Home row of `name` once it has today's score. */
export function findScoredRow(name) {
  return screen.findByRole('button', {name: new RegExp(`^${name}, Today, Score`)});
}

export async function openRoad(name) {
  await userEvent.press(await findScoredRow(name));
}

/** `dayNumber` counts from 1, which is today. */
export async function pressDay(dayNumber) {
  await userEvent.press((await screen.findAllByRole('tab'))[dayNumber - 1]);
}

export async function finishOnboarding() {
  await pressButton('Continue');
  await pressButton('Later');
}

export async function addCatalogRoad(name) {
  await pressButton('Add a road');
  await enterText('Pass, road or country', name);
  await pressButton(new RegExp(`^${name},`));
}

export async function searchPlaces(query) {
  await pressButton('Add a road');
  await selectOption('Search');
  await enterText('Town, pass or coordinates', query);
}

/** Waits until the server's only device matches `expectedDevice`. */
export function waitForServerDevice(devServer, expectedDevice) {
  return waitFor(async () => expect(await devServer.listDevices()).toMatchObject([expectedDevice]));
}
