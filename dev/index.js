import { Alert, AppRegistry, DevSettings } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { PURCHASE_SCENARIOS, createFakeBilling } from './fakeBilling';
import { createFakePushGateway } from './fakePushGateway';
import { PUSH_SCRIPTS, playPushScript } from './pushScripts';
import { signInWithMailedCode } from './signInWithMailedCode';
import { TEST_LOGINS } from './testLogins';

const services = {
  ...createNativeServices(),
  billing: createFakeBilling(),
  pushGateway: createFakePushGateway(),
};

const apiUrl = services.server.baseUrl;
const mailUrl = `http://${new URL(apiUrl).hostname}:${Config.MAIL_WEB_PORT ?? 1080}`;

async function switchLogin(email) {
  try {
    await services.keychain.setCredentials(await signInWithMailedCode({ apiUrl, mailUrl }, email));
    DevSettings.reload();
  } catch (error) {
    Alert.alert(`Could not sign in as ${email}`, error.message);
  }
}

for (const { email } of TEST_LOGINS) {
  DevSettings.addMenuItem(`Sign in as ${email}`, () => switchLogin(email));
}

for (const script of PUSH_SCRIPTS) {
  DevSettings.addMenuItem(`Push: ${script.name}`, () =>
    playPushScript(services, { apiUrl, mailUrl }, script).catch((error) =>
      Alert.alert(`Could not play "${script.name}"`, error.message),
    ),
  );
}

for (const scenario of PURCHASE_SCENARIOS) {
  DevSettings.addMenuItem(`Store: ${scenario}`, () => services.billing.setScenario(scenario));
}
DevSettings.addMenuItem('Store: approve the purchase', services.billing.approvePendingPurchase);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
