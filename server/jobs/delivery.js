import { wordsFor } from '../../common/words.js';
import { finishMessage, listOutgoing } from '../queries/messages.js';
import { leaseMessages } from '../queries/unscoped/outbox.js';

export async function deliverMessages({ database, channels, clock }) {
  for (const { club, ids } of await leaseMessages(database, clock.now())) {
    const db = database.forClub(club);
    for (const { pushTokens, language, event, ...facts } of await listOutgoing(
      db,
      ids,
    )) {
      const message = {
        ...facts,
        clubCode: club.code,
        title: `${club.name}: ${event.title}`,
        body: wordsFor(language).format.dayTime(event.startsAt),
      };
      await Promise.all(
        pushTokens.map(pushToken =>
          channels.push?.send({ pushToken, message }),
        ),
      );
      await finishMessage(db, message.id);
    }
  }
}
