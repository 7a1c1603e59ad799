import '@expo/metro-runtime';

import { createProductionServices } from '@/src/device/createProductionServices';
import { registerApp } from '@/src/startup/registerApp';
import { Platform } from 'react-native';

import { registerFakeControls } from './controls/registerFakeControls';
import { createFakes } from './fakes/createFakes';
import { createBrowserServices } from './preview/createBrowserServices';

const productionServices = createProductionServices();
const fakes = createFakes({ accountStorage: productionServices.storage, latencyMs: 150 });

registerFakeControls(fakes, productionServices);
registerApp({
  ...productionServices,
  ...fakes.services,
  ...(Platform.OS === 'web' && createBrowserServices()),
});
