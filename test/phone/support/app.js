import { BODY_TAP } from './notifications.js';
import { endProcess, isAndroid, phone, startProcess } from './phone.js';
import { server } from './server.js';

/** Testing Library, as loaded into the app's current process. */
let library;

export const screen = () => library.screen;
export const eventually = check => library.waitFor(check);
export const see = text => screen().findByText(text);

/** Of two with one name, presses the later: a dialog's. */
export async function press(name, role = 'button') {
  const controls = await screen().findAllByRole(role, {
    name,
    disabled: false,
  });
  library.fireEvent.press(controls.at(-1));
}

export const fire = (...event) => library.fireEvent(...event);

const emit = (...event) => phone.process.emit(...event);

function stopJavaScript() {
  library?.cleanup();
  endProcess();
}

/** Ends the process, and with it what the libraries hold in memory. */
export function kill() {
  stopJavaScript();
  Object.assign(phone, { lastResponse: null, linkingUrl: null });
}

afterEach(kill);

/** Starts the app's JavaScript afresh, with no screen. */
export function wake(handedIn) {
  stopJavaScript();
  startProcess();
  jest.resetModules();
  const { AppState, Linking } = jest.requireActual('react-native');
  const { process } = phone;
  const addEventListener = (event, listener) => {
    process.on(event, listener);
    return { remove: () => process.off(event, listener) };
  };
  Object.assign(AppState, { addEventListener });
  Object.assign(Linking, {
    addEventListener,
    openSettings: async () => phone.settingsOpened.push('app'),
  });

  library = jest.requireActual('@testing-library/react-native/pure');
  // A real server answers when it likes, so updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  library.configure({ asyncUtilTimeout: 20_000 });
  const createApp = jest.requireActual('../../../App.jsx').default;
  const { devicePlatform } = jest.requireActual('../../../platform/device.js');
  return createApp({ ...devicePlatform, ...handedIn });
}

export function launch(handedIn) {
  const App = wake(handedIn);
  // Or Jest would compile them in the middle of a wait.
  jest.requireActual('../../../screens/index.js');
  phone.inFront = true;
  library.render(jest.requireActual('react').createElement(App));
}

export function moveTo(state) {
  phone.inFront = state === 'active';
  emit('change', state);
}

/** The OS opens the app with an address. Android reports none to a `newScreen`. */
export function followLink(url, { newScreen } = {}) {
  phone.linkingUrl = url;
  if (!phone.process) {
    launch();
    return;
  }
  if (!(isAndroid && newScreen)) emit('url', { url });
  if (!phone.inFront) moveTo('active');
}

export function leaveAndReturn() {
  moveTo('background');
  moveTo('active');
}

export function setNetwork(network) {
  phone.network = network;
  emit('network', { isConnected: network !== 'down' });
}

/** Android starts JavaScript for a task. iOS has no loader for that (EXTaskService.m). */
async function runTask(name, data) {
  if (isAndroid && !phone.process) wake();
  await phone.process?.tasks.get(name)({ data });
}

export const runBackgroundTask = () => runTask(phone.backgroundTask.name, {});

/**
 * Presses a notification's button, or with no `label` its body, as ExpoHandlingDelegate.kt
 * and NotificationCenterManager.swift take it. On iOS only a scene starts JavaScript.
 */
export async function tap({ notification, buttons }, label) {
  const button = buttons.find(({ buttonTitle }) => buttonTitle === label);
  const actionIdentifier = label ? button.identifier : BODY_TAP;
  const response = { actionIdentifier, notification };
  if (!isAndroid || !label) phone.tray.delete(notification.request.identifier);

  phone.lastResponse = response;
  phone.process?.emit('response', response);
  if (isAndroid && label && !phone.inFront)
    await runTask(phone.buttonTask, response);

  if (label && !button.options.opensAppToForeground) return;
  if (!phone.process) launch();
  else if (!phone.inFront) moveTo('active');
}

export const tray = () => [...phone.tray.values()];

/** Waits until the tray holds just these, and gives them. */
export async function trayShows(...expected) {
  await eventually(() => expect(tray()).toMatchObject(expected));
  return tray();
}

/** From the Sign-in screen to the hosted page. Gives the address that it returns to. */
export async function passLogin(button = 'Sign in') {
  const opened = phone.loginPages.length;
  await press(button);
  await eventually(() => expect(phone.loginPages).toHaveLength(opened + 1));
  return server('passLogin', phone.loginPages.at(-1));
}

export const returnTo = url =>
  isAndroid ? followLink(url) : emit('sessionEnded', { url });

export async function enterClubCode(code) {
  library.fireEvent.changeText(
    await screen().findByLabelText('Club code'),
    code,
  );
  await press('Continue');
}

export async function signOut() {
  await press('My page');
  await press('Sign out');
  await see(/^Sign out of/);
  await press('Sign out');
  await see(/There is no password/);
}

export async function signIn({ code }) {
  await enterClubCode(code);
  returnTo(await passLogin());
  await see(/, Aiko$/);
  await see(/^(Next|Today’s) meeting$/);
  await eventually(() => expect(phone.permission).not.toBe('undetermined'));
}
