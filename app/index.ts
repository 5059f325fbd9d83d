import { setLocale } from '@burnout/core/calendar';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { emptyOutbox } from './src/platform/files/outbox';
import { notifications } from './src/platform/notifications';
import { App } from './src/shell/App';
import { PrivacyAlone } from './src/shell/PrivacyAlone';

setLocale(new Intl.DateTimeFormat().resolvedOptions().locale);
notifications?.listenForTaps();
emptyOutbox();
AppRegistry.registerComponent(name, () => App);
AppRegistry.registerComponent('Privacy', () => PrivacyAlone);
