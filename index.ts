import { createDevicePorts } from './src/platform/device-ports';
import { deviceViews } from './src/platform/views/device-views';
import { startApp } from './src/start-app';

startApp(createDevicePorts(), deviceViews);
