import { registerRootComponent } from 'expo';
import { prepareOfflineStart } from './src/device/offline-start';
import { App } from './src/shell/App';

registerRootComponent(App);
prepareOfflineStart();
