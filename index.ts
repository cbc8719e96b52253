import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from './src/adapters/createDeviceServices';
import { readDeviceSettings } from './src/adapters/deviceSettings';
import { App } from './src/App';

const services = createDeviceServices(readDeviceSettings());

registerRootComponent(() => createElement(App, { services }));
