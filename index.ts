import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';
import { DeviceMetricsProvider } from './src/theme/DeviceMetricsProvider';

void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() =>
  createElement(DeviceMetricsProvider, null, createElement(App, { services })),
);
