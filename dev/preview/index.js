// The browser preview's entry point: the real app, with stand-ins for what a browser lacks.
import { registerRootComponent } from 'expo';

import { App } from '../../src/App.js';
import { createDeviceServices } from '../../src/services/createDeviceServices.js';
import './preview.css';
import * as standIns from './standIns.js';

// End-to-end tests and benchmarks set `serviceOverrides`, such as the address of their own server.
const services = { ...createDeviceServices(), ...standIns, ...window.serviceOverrides };

registerRootComponent(function Preview() {
  return <App services={services} />;
});
