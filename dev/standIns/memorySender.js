/** An SmsSender or a PushSender that only keeps what it is given. */
export function createMemorySender() {
  const sent = [];
  return {
    sent,
    async send(item) {
      sent.push({ ...item, date: new Date() });
    },
  };
}
