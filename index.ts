import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/appServices';
import { installErrorRedaction } from './src/utils/errorRedaction';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

installErrorRedaction(ErrorUtils);

const services = createDeviceServices(apiBaseUrl);

registerRootComponent(() => createElement(App, { services }));
