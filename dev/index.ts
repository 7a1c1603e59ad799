import '@expo/metro-runtime';
import { Platform } from 'react-native';

import { createProductionServices } from '@/src/device/createProductionServices';
import type { Services } from '@/src/services/services';

import { registerDevApp } from './controls/registerDevApp';
import { createFakes } from './fakes/createFakes';
import { createBrowserServices } from './preview/createBrowserServices';
import './preview/preview.css';

const productionServices = createProductionServices();
const fakes = createFakes({ accountStorage: productionServices.storage, latencyMs: 150 });
const services: Services = {
  ...productionServices,
  ...fakes.services,
  ...(Platform.OS === 'web' && createBrowserServices()),
};

registerDevApp(services, fakes);
