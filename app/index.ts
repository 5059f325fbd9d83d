import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { notifications } from './src/platform/notifications';
import { App } from './src/shell/App';

notifications?.listenForTaps();
AppRegistry.registerComponent(name, () => App);
