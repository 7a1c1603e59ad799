import '@expo/metro-runtime';

import { createProductionServices } from '@/src/device/createProductionServices';
import { registerApp } from '@/src/startup/registerApp';

registerApp(createProductionServices());
