import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createReleaseServices} from './src/services/native';

const services = createReleaseServices();

function ReleaseApp() {
  return createElement(App, {services});
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
