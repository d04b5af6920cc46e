import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {buildApi, buildServices, deferNextCall, setUpStoreTests} from '../../../jest/storeBuilders';
import {createAppStore} from '../../store';
import {usePlaceSearch} from './usePlaceSearch';

setUpStoreTests();

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderPlaceSearch(api, query) {
  const store = createAppStore({services: buildServices(), createApi: () => api});
  const wrapper = ({children}) => <Provider store={store}>{children}</Provider>;
  return renderHook(usePlaceSearch, {initialProps: query, wrapper});
}

test('continuous typing sends one request, for the final query', async () => {
  const api = buildApi();
  const {rerender} = renderPlaceSearch(api, 'Bo');

  await advanceTime(200);
  rerender('Bormio');
  await advanceTime(1000);

  expect(api.fetchPlaces.mock.calls.map(([query]) => query)).toEqual(['Bormio']);
});

test('a late response does not replace a newer one', async () => {
  const api = buildApi();
  const firstRequest = deferNextCall(api.fetchPlaces);
  api.fetchPlaces.mockResolvedValueOnce([{name: 'Bormio'}]);
  const {result, rerender} = renderPlaceSearch(api, 'Bo');
  await advanceTime(1000);
  rerender('Bormio');
  await advanceTime(1000);

  await act(async () => firstRequest.resolve([{name: 'Bogotá'}]));

  expect(result.current.result.places).toEqual([{name: 'Bormio'}]);
});
