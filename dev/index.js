import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import createApp from '../App.jsx';
import { devicePlatform } from '../platform/device.js';
import { createLocalGateway, relayPushes } from './standIns/pushGateway.js';

// Under `npm run dev` the API is beside Expo's server. An export is served by the API itself.
const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
const host =
  Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location?.hostname;
const apiUrl = port ? `http://${host}:${port}` : devicePlatform.apiUrl;

const pushGateway = createLocalGateway();
if (port) relayPushes(pushGateway, apiUrl);

// For firing a push or an action by hand, from a test or the console.
globalThis.localPushGateway = pushGateway;

registerRootComponent(createApp({ ...devicePlatform, apiUrl, pushGateway }));
