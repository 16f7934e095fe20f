/**
 * How pushes reach the app. Tsudoi names no vendor: an operator may hand an
 * implementation to `createApp` as `pushGateway`, beside the server's PushSender.
 *
 * @typedef {object} PushGateway
 * @property {(memberId: string) => Promise<string>} register
 *   Resolves to this device's push token.
 * @property {(handler: (message: object) => unknown) => void} onReceive
 *   Calls back with each message that the server's PushSender was given.
 * @property {(handler: (action: {message: object, answer: 'attend' | 'absent'}) => unknown) => void} onAction
 *   Calls back when a button is pressed on a notification that the gateway showed.
 */
