/**
 * The device, as the entry point handed it in: the phone's or the browser's set,
 * and a `pushGateway` if there is one. Only a browser has a `page`, an `opening`,
 * `restoreKeys`, a `safeArea` and a `presentation`;
 * only a phone has `watchWakeUps` and, if built with Firebase, `crashReports`.
 */
export const platform = {};

export function installPlatform(parts) {
  if (!parts.apiUrl) throw new Error('The app was built without PUBLIC_URL');
  Object.assign(platform, parts);
}
