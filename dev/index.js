// Entry point of debug builds on a phone, an emulator or a simulator.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry, DevSettings} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createReleaseServices} from '../src/services/native';
import {listDevActions} from './devActions';
import {createDevServices} from './devServices';

const platformServices = createReleaseServices({defaultApiUrl: 'http://localhost:8000'});
const {services, controls} = createDevServices({
  platformServices,
  devServerUrl: platformServices.configuration.apiUrl,
});

for (const {title, run} of listDevActions(controls)) {
  DevSettings.addMenuItem(title, run);
}

function DevApp() {
  return createElement(App, {services});
}

AppRegistry.registerComponent(appName, () => DevApp);
