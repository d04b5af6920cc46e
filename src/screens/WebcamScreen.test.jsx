import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {TestWebView} from '../../jest/appDriver';
import {createI18n} from '../i18n/createI18n';
import {ServicesContext} from '../services/ServicesContext';
import {WebcamScreen} from './WebcamScreen';

jest.useFakeTimers();

beforeEach(() => {
  render(
    <ServicesContext value={{WebView: TestWebView}}>
      <I18nextProvider i18n={createI18n('en')}>
        <NavigationContainer>
          <WebcamScreen route={{params: {name: 'Stelvio Pass', url: 'https://example.com'}}} />
        </NavigationContainer>
      </I18nextProvider>
    </ServicesContext>,
  );
});

test('shows a spinner while the page loads', () => {
  act(() => jest.advanceTimersByTime(14999));

  expect(screen.getByRole('progressbar', {name: 'Loading the webcam…'})).toBeVisible();
});

test('times out after 15 s without a response', () => {
  act(() => jest.advanceTimersByTime(15000));

  expect(screen.getByText('Webcam unavailable')).toBeVisible();
});

test('a page that keeps making progress may take longer than 15 s', () => {
  act(() => jest.advanceTimersByTime(10000));
  fireEvent(screen.getByTestId('web-view'), 'progress', 0.5);

  act(() => jest.advanceTimersByTime(10000));

  expect(screen.queryByText('Webcam unavailable')).toBeNull();
});

test('a loaded page does not time out', () => {
  fireEvent(screen.getByTestId('web-view'), 'load');

  act(() => jest.advanceTimersByTime(15000));

  expect(screen.getByTestId('web-view')).toBeVisible();
});

test('"Retry" loads the page again', () => {
  fireEvent(screen.getByTestId('web-view'), 'error');

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByTestId('web-view')).toBeVisible();
});
