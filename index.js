// This polyfill must load before uuid.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createAppRuntime} from './src/runtime/appRuntime';
import {createNativeServices} from './src/services/native';
import {getDevelopmentServerUrl} from './src/services/native/serverUrl';

// Babel replaces the variable at build time, and refuses a release build without it.
const serverUrl = process.env.AWNING_SERVER_URL?.replace(/\/+$/, '') || getDevelopmentServerUrl();
const services = createNativeServices(serverUrl);

// Android mounts `Root` again for a recreated activity. One runtime for the process ensures that
// two never write to the same database.
const runtime = createAppRuntime(services);
void runtime.start();

function Root() {
  return <App services={services} runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
