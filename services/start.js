import { platform } from '../platform/current.js';
import { watchNetwork } from './network.js';
import { takeReplyAction } from './replyActions.js';
import { watchSignIns } from './signIn.js';

/** Starts what runs beside the screens. Settles when they may be shown. */
export function startServices() {
  platform.pushGateway?.onAction(takeReplyAction);
  return Promise.allSettled([watchNetwork(), watchSignIns()]);
}
