import axios, {HttpStatusCode} from 'axios';
import {RequestError} from './RequestError';
import {isErrorBody, isHourlyWeather, isPlace, isStoredDevice} from './responseShapes';
import {isArrayOf} from './validators';

/** @typedef {import('../generated/api').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 10_000;

const hasBody = isValid => response => isValid(response.data);
const hasNoContent = response => response.status === HttpStatusCode.NoContent;

function convertAxiosError({message, response}) {
  return isErrorBody(response?.data)
    ? new RequestError(response.data.message, {status: response.status, code: response.data.code})
    : new RequestError(message);
}

/**
 * Creates the client of the Dryline server. Every method rejects with a RequestError.
 *
 * A captive portal answers any request with a page and a status of its own, so a response counts
 * as the server's only if it has the documented shape.
 *
 * @param {{apiUrl: string, getDeviceId: () => string}} options
 */
export function createApiClient({apiUrl, getDeviceId}) {
  const http = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  const getDevicePath = () => `/devices/${getDeviceId()}`;
  const getDestinationPath = id => `${getDevicePath()}/destinations/${id}`;

  async function sendRequest(request, isExpectedResponse) {
    let response;
    try {
      response = await http.request({...request, headers: {'X-Device-Id': getDeviceId()}});
    } catch (error) {
      throw convertAxiosError(error);
    }
    if (!isExpectedResponse(response)) {
      throw new RequestError(`The response with status ${response.status} has an unexpected body.`);
    }
    return response;
  }

  return {
    /** @returns {Promise<Schemas['HourWeather'][]>} */
    async fetchForecast({lat, lon, elevationM}) {
      const request = {url: '/forecast', params: {lat, lon, elevationM}};
      const {data} = await sendRequest(request, hasBody(isHourlyWeather));
      return data;
    },

    /** @returns {Promise<Schemas['Place'][]>} */
    async fetchPlaces(query, signal) {
      const request = {url: '/geocode', params: {q: query}, signal};
      const {data} = await sendRequest(request, hasBody(isArrayOf(isPlace)));
      return data;
    },

    /**
     * @param {Schemas['DeviceBody']} body
     * @returns {Promise<Schemas['StoredDevice']>}
     */
    async putDevice(body) {
      const request = {method: 'put', url: getDevicePath(), data: body};
      const {data} = await sendRequest(request, hasBody(isStoredDevice));
      return data;
    },

    async deleteDevice() {
      await sendRequest({method: 'delete', url: getDevicePath()}, hasNoContent);
    },

    /**
     * @param {string} id
     * @param {Schemas['DestinationBody']} body
     */
    async putDestination(id, body) {
      await sendRequest({method: 'put', url: getDestinationPath(id), data: body}, hasBody(isPlace));
    },

    async deleteDestination(id) {
      await sendRequest({method: 'delete', url: getDestinationPath(id)}, hasNoContent);
    },
  };
}
