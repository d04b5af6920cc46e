import {screen} from '@testing-library/react-native';
import {setPhoneLanguage, setUpAppTests} from '../../jest/appDriver';
import {
  addCatalogRoad,
  findScoredRow,
  finishOnboarding,
  pressButton,
  selectOption,
  waitForServerDevice,
} from '../../jest/userActions';

const {devServer, startApp, stopApp} = setUpAppTests();

test('the chosen style and unit become the settings', async () => {
  await startApp();

  await selectOption(/^Sport/);
  await selectOption('°F');
  await finishOnboarding();

  await pressButton('Settings');
  expect(screen.getByRole('radio', {name: 'Sport'})).toBeChecked();
  expect(screen.getByRole('radio', {name: '°F'})).toBeChecked();
});

test('"Allow notifications" registers the push token', async () => {
  await startApp();
  await pressButton('Continue');

  await pressButton('Allow notifications');

  await waitForServerDevice(devServer, {pushToken: 'dev-push-token'});
});

test('"Later" does not ask for the notification permission', async () => {
  const {services} = await startApp();
  const requestPermission = jest.spyOn(services.push, 'requestPermission');

  await finishOnboarding();

  await screen.findByText('My roads');
  expect(requestPermission).not.toHaveBeenCalled();
});

test('a restart skips onboarding and keeps the saved roads', async () => {
  await startApp();
  await finishOnboarding();
  await addCatalogRoad('Furka Pass');
  await stopApp();

  await startApp();

  expect(await findScoredRow('Furka Pass')).toBeVisible();
});

test('a German phone registers for German pushes', async () => {
  setPhoneLanguage('de');
  await startApp();

  await pressButton('Weiter');
  await pressButton('Später');

  await waitForServerDevice(devServer, {language: 'de'});
});
