import { registerRootComponent } from 'expo';
import createApp from './App.jsx';
import { devicePlatform } from './platform/device.js';

registerRootComponent(createApp(devicePlatform));
