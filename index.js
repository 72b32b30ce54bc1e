import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createAppStore} from './src/redux/store';
import {createNativeServices} from './src/services/native/createNativeServices';

// Outside any component: alarm actions and time changes reach the store with no screen mounted.
const services = createNativeServices();
const store = createAppStore(services);

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
