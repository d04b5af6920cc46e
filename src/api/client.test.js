import {once} from 'node:events';
import {createServer} from 'node:http';
import {buildForecast} from '../../jest/weatherBuilders';
import {createApiClient} from './client';

const POINT = {lat: 46.5, lon: 10.4, elevationM: null};
const REQUESTS = Object.entries({
  fetchForecast: api => api.fetchForecast(POINT),
  fetchPlaces: api => api.fetchPlaces('bormio'),
  putDevice: api => api.putDevice({}),
  deleteDevice: api => api.deleteDevice(),
  putDestination: api => api.putDestination('destination-id', {}),
  deleteDestination: api => api.deleteDestination('destination-id'),
});

const handleRequest = jest.fn();
const server = createServer(handleRequest);
let client;

function respondWith(status, body) {
  const isHtml = typeof body === 'string';
  handleRequest.mockImplementation((_request, response) => {
    response.writeHead(status, {'Content-Type': isHtml ? 'text/html' : 'application/json'});
    response.end(isHtml ? body : JSON.stringify(body));
  });
}

const getLastRequest = () => handleRequest.mock.lastCall[0];

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  client = createApiClient({apiUrl, getDeviceId: () => 'device-id'});
});

afterEach(() => jest.useRealTimers());

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the device ID in the path and in X-Device-Id', async () => {
  respondWith(204);

  await client.deleteDevice();

  expect(getLastRequest().url).toBe('/devices/device-id');
  expect(getLastRequest().headers['x-device-id']).toBe('device-id');
});

test('omits an unknown elevation from the forecast query', async () => {
  respondWith(200, buildForecast());

  await client.fetchForecast(POINT);

  expect(getLastRequest().url).toBe('/forecast?lat=46.5&lon=10.4');
});

test.each([200, 201])('returns the stored device for status %i', async status => {
  respondWith(status, {destinations: []});

  expect(await client.putDevice({})).toEqual({destinations: []});
});

test.each([
  [404, false],
  [422, false],
  [429, true],
  [500, true],
])("reports the server's %i with its code and isRetryable %s", async (status, isRetryable) => {
  respondWith(status, {code: 'error_code', message: 'Explanation.', field: null});

  await expect(client.deleteDevice()).rejects.toMatchObject({
    status,
    code: 'error_code',
    isRetryable,
  });
});

describe.each([200, 403, 404])("a captive portal's HTML page with status %i", status => {
  test.each(REQUESTS)('is a retryable failure of %s', async (_name, sendRequest) => {
    respondWith(status, '<html><body>Sign in to the hotel network</body></html>');

    await expect(sendRequest(client)).rejects.toMatchObject({status: null, isRetryable: true});
  });
});

test.each([
  ['no rows', []],
  ['a row without a temperature', buildForecast({weather: {tempC: null}})],
  ['a row with an invalid time', buildForecast({weather: {time: 'noon'}})],
])('rejects a forecast with %s', async (_description, rows) => {
  respondWith(200, rows);

  await expect(client.fetchForecast(POINT)).rejects.toThrow('unexpected body');
});

test('times out after 10 seconds', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  handleRequest.mockImplementation(() => jest.advanceTimersByTime(10_000));

  await expect(client.fetchForecast(POINT)).rejects.toMatchObject({isRetryable: true});
});
