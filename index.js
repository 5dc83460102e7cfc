import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App.js';
import { createDeviceServices } from './src/services/createDeviceServices.js';

preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
