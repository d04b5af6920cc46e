import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Share} from 'react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {setPhoneLanguage, setUpAppTests} from '../../jest/appDriver';
import {openRoad, pressButton, pressDay} from '../../jest/userActions';

const {launchApp, launchWithWeather, setClock} = setUpAppTests();

async function openDay(dayNumber, forecastOptions, launchOptions) {
  await launchWithWeather(forecastOptions, launchOptions);
  await openRoad('Stelvio Pass');
  await pressDay(dayNumber);
}

async function openStormDay() {
  await setClock('2026-07-04T06:00+02:00');
  await launchApp({scenario: 'afternoon-storm', roads: ['stelvio-pass']});
  await openRoad('Stelvio Pass');
}

describe('a clear morning before a storm', () => {
  beforeEach(openStormDay);

  test('scores 100, with the hazards beside the score', () => {
    expect(screen.getByTestId('day-summary')).toHaveTextContent(
      /^100Perfect RideStrong gustsHeavy rainRide 06:00–10:00/,
    );
  });

  test.each([
    'Heavy rain 14:00–16:00. Expect poor grip and visibility.',
    'Strong gusts 14:00–16:00. Stay off exposed sections.',
    'Rain from 14:00, after your ride. Pack a rain suit.',
  ])('has the notice "%s"', notice => {
    expect(screen.getByText(notice)).toBeVisible();
  });

  test('is marked in the day strip', () => {
    const selectedTab = screen.getByRole('tab', {selected: true});

    expect(within(selectedTab).getByTestId('hazard-marker')).toBeVisible();
  });

  test('is shared with its hazards', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});

    await pressButton('Share this day');

    expect(share.mock.lastCall[0].message.split('\n')).toEqual([
      'Stelvio Pass · Saturday 4 July',
      'Score 100 of 100, Perfect Ride',
      expect.stringMatching(/^Ride 06:00–10:00/),
      'No rain and 22\u00a0°C in these hours.',
      'Strong gusts 14:00–16:00. Stay off exposed sections.',
      'Heavy rain 14:00–16:00. Expect poor grip and visibility.',
      'Rain from 14:00, after your ride. Pack a rain suit.',
      'Forecast by Dryline',
    ]);
  });
});

test.each([
  [{tempC: 11}, 'Dry, but only 11 °C at the top.'],
  [{tempC: 33}, 'Hot in your gear at 33 °C.'],
  [{cloudPct: 90}, 'Clouds cover 90% of the sky.'],
  [{gustKph: 50}, 'Gusts reach 50 km/h.'],
  [{windKph: 35}, 'A crosswind of 25 km/h will push you about.'],
  [{chanceRain: 45}, 'Showers are possible, up to 45% chance.'],
])('the weather %j gives the reason "%s"', async (weather, expectedReason) => {
  await openDay(2, {weather});

  expect(screen.getByText(expectedReason)).toBeVisible();
});

test('each factor shows its weather value in the chosen units', async () => {
  const profile = {tempUnit: 'F', distanceUnit: 'mi'};
  await openDay(2, {weather: {tempC: 10, gustKph: 45}}, {profile});

  expect(screen.getByLabelText(/^Temperature/)).toHaveTextContent('Temperature50 °F−16');
  expect(screen.getByLabelText(/^Gusts/)).toHaveTextContent('GustsUp to 28 mph−15');
});

test.each([
  ['a score under 70', {tempC: 3}],
  ['a hazard inside it', {hazards: ['snow']}],
])('a window with %s is named without "Ride"', async (_description, weather) => {
  await openDay(2, {weather});

  expect(screen.getByText(/^Best 06:00–10:00/)).toBeVisible();
});

test('a day within the usual closure says which months those are', async () => {
  await setClock('2027-01-15T12:00+01:00');
  await launchApp({roads: ['stelvio-pass']});

  await openRoad('Stelvio Pass');

  expect(screen.getByText('Usually closed November to May. Check before you go.')).toBeVisible();
});

test('a day with a missing hour says that it could be wetter', async () => {
  await openDay(2, {getWeather: ({dayIndex, hour}) => (dayIndex === 1 && hour === 2 ? null : {})});

  expect(screen.getByText(/could be wetter than it scores/)).toBeVisible();
});

test.each([
  ['Too little daylight', {weather: {isDay: false}}],
  ['No forecast that far', {dayCount: 0}],
])('a day without a window says "%s"', async (expectedTitle, forecastOptions) => {
  await launchWithWeather(forecastOptions);

  await pressButton(/^Stelvio Pass/);

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeVisible();
});

test.each([
  [5, 0],
  [6, 1],
])('day %i has %i "Less certain" tags', async (dayNumber, expectedCount) => {
  await openDay(dayNumber, {}, {isPremium: true});

  expect(screen.queryAllByText('Less certain')).toHaveLength(expectedCount);
});

test('a German phone gets German dates', async () => {
  setPhoneLanguage('de');
  await launchWithWeather();

  await pressButton('Zum Tag');

  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(/^Samstag, 4\. Juli/);
});

describe('the hourly chart', () => {
  const getChart = () => screen.getByLabelText('Hourly scores');

  beforeEach(() =>
    openDay(1, {
      getWeather: ({dayIndex, hour}) =>
        dayIndex === 0 && hour === 15 ? {tempC: -0.3, precipMm: 0.4, windKph: 12, gustKph: 30} : {},
    }),
  );

  test("answers a drag with that hour's score and weather", () => {
    fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width: 300}}});

    act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{x: 10}, {x: 90}, {x: 190}]));

    expect(getChart()).toHaveAccessibilityValue({
      text: '15:00 · Score 21\n0° · 0.4\u00a0mm · Wind 12, gusts 30\u00a0km/h',
    });
  });

  test("steps through the hours with a screen reader's adjust gesture", () => {
    fireEvent(getChart(), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
    fireEvent(getChart(), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

    expect(getChart()).toHaveAccessibilityValue({text: /^07:00 · Score 100/});
  });

  test('marks the current hour today', () => {
    expect(screen.getByText('Now')).toBeVisible();
  });

  test('marks no current hour tomorrow', async () => {
    await pressDay(2);

    expect(screen.queryByText('Now')).toBeNull();
  });
});
