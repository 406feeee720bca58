import { registerRootComponent } from 'expo';
import { App } from './src/shell/App';
import { prepareOfflineStart } from './src/shell/offline-start';

registerRootComponent(App);
prepareOfflineStart();
