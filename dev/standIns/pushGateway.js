/** A PushGateway that keeps its tokens in memory and is fired by hand. */
export function createLocalGateway() {
  const tokens = new Set();
  const receivers = [];
  const actors = [];
  const fire = handlers => event =>
    Promise.all(handlers.map(handle => handle(event)));

  return {
    async register(memberId) {
      const token = `local-push:${memberId}`;
      tokens.add(token);
      return token;
    },
    onReceive: handler => receivers.push(handler),
    onAction: handler => actors.push(handler),
    tokens,
    firePush: fire(receivers),
    fireAction: fire(actors),
  };
}

/** Plays the vendor: carries the dev server's new pushes to this gateway. */
export function relayPushes(gateway, apiUrl) {
  let seen;
  async function relay() {
    const pushes = await (await fetch(`${apiUrl}/dev/pushes`)).json();
    pushes
      .slice(seen ?? pushes.length)
      .filter(({ pushToken }) => gateway.tokens.has(pushToken))
      .forEach(({ message }) => gateway.firePush(message));
    seen = pushes.length;
  }
  // While the server is away there is nothing to relay.
  setInterval(() => relay().catch(() => {}), 2000);
}
