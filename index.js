// This polyfill must load before uuid.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native';
import {getDevelopmentServerUrl} from './src/services/native/serverUrl';

// Babel replaces the variable at build time, and refuses a release build without it.
const serverUrl = process.env.AWNING_SERVER_URL?.replace(/\/+$/, '') || getDevelopmentServerUrl();
const services = createNativeServices(serverUrl);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
