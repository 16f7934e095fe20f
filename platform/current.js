/**
 * The device, as the entry point handed it in: the phone's or the browser's set,
 * and a `pushGateway` if there is one.
 */
export const platform = {};

export const installPlatform = parts => Object.assign(platform, parts);
