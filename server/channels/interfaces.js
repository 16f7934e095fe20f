/**
 * Tsudoi names no SMS or push vendor. An operator may hand either sender to
 * `startServer`; without them, e-mail and the app's catch-up carry everything.
 *
 * @typedef {object} SmsSender
 * @property {(sms: {to: string, text: string}) => Promise<void>} send
 *
 * @typedef {object} PushSender
 * @property {(push: {pushToken: string, message: object}) => Promise<void>} send
 *   Delivers `message`, unchanged, to the `onReceive` handler of the app's
 *   PushGateway on that device. It rejects if it could not; then, or after five
 *   seconds with no answer, the member is mailed as if they had no device.
 */
