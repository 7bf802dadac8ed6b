import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';
import { createStore } from './src/store/store';
import { startApp } from './src/store/thunks/startup';
import { DeviceMetricsProvider } from './src/theme/DeviceMetricsProvider';

void preventAutoHideAsync();

// Android remounts React when the text size or language changes. The store and its database
// connection are created here so that they outlive that.
const services = createDeviceServices();
const store = createStore(services);
void store.dispatch(startApp());

registerRootComponent(() =>
  createElement(DeviceMetricsProvider, null, createElement(App, { services, store })),
);
