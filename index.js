import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { runHeadlessSync } from './src/redux/headlessSync';
import { createNativeServices } from './src/services/native';
import { registerHeadlessSync } from './src/services/native/pushGateway';

const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

registerHeadlessSync(() => runHeadlessSync(services));
AppRegistry.registerComponent(appName, () => Root);
