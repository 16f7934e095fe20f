import 'react-native-gesture-handler/jestSetup.js';
import { libraries } from './libraries.js';
import { resetPhone, switchOff } from './phone.js';
import XMLHttpRequest from './XMLHttpRequest.js';

Object.entries(libraries).forEach(([name, double]) =>
  jest.doMock(name, double),
);
globalThis.XMLHttpRequest = XMLHttpRequest;

beforeEach(() => {
  resetPhone();
});
afterAll(switchOff);
