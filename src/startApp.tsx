import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './App';
import {createCore} from './core/createCore';
import type {Services} from './services/services';

/** Launches the core at once: the system can start the app, or keep it running, without a UI. */
export function startApp(services: Services) {
  const core = createCore(services);
  void core.launch();
  AppRegistry.registerComponent(appName, () => () => <App core={core} />);
}
