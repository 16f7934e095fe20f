import assert from 'node:assert/strict';
import fc from 'fast-check';
import { addDocument, addNotice, titlesOf } from '../../documents.js';
import { anAudience, nameOfAudience, oneOf } from '../commands.js';
import { tellOfNotice } from '../messages.js';
import { activePeople } from '../model.js';
import { isFor } from '../notices.js';

const aNotice = oneOf(({ notices }) =>
  notices.filter(({ withdrawn }) => !withdrawn),
);

const whomOf = ({ committee, event }) => ({
  committeeId: committee?.id,
  eventId: event?.id,
});

/** Each notice carries one file, of the same title. */
async function send(model, club, audience) {
  const title = `Notice ${model.notices.length + 1}`;
  const { id: fileId } = await addDocument(club, { title, purpose: 'notice' });
  const { id } = await addNotice(club, {
    title,
    attachmentIds: [fileId],
    ...whomOf(audience),
  });
  const notice = { id, fileId, title, name: title, ...audience };
  model.notices.push(notice);
  tellOfNotice(model, notice);
}

export default {
  sendNotice: {
    weight: 1,
    given: { committee: anAudience },
    says: ({ committee }) => `A notice goes to ${nameOfAudience(committee)}`,
    run: send,
  },

  writeToAttenders: {
    weight: 1,
    given: { event: oneOf(({ events }) => events) },
    says: ({ event }) => `A notice goes to the attenders of ${event.name}`,
    run: send,
  },

  notifyAgain: {
    weight: 1,
    given: { notice: aNotice },
    says: ({ notice }) => `${notice.name} is sent again`,
    async run(model, { secretary }, { notice }) {
      await secretary.patch(`/announcements/${notice.id}`, {
        notifyAgain: true,
      });
      tellOfNotice(model, notice);
    },
  },

  withdrawNotice: {
    weight: 1,
    given: { notice: aNotice, keep: fc.boolean() },
    // The model does not say who can see an event, where such a file would be kept.
    when: (model, { notice, keep }) => !(keep && notice.event),
    says: ({ notice, keep }) =>
      `${notice.name} is withdrawn${keep ? ', and its file kept' : ''}`,
    async run(model, { secretary }, { notice, keep }) {
      await secretary.delete(`/announcements/${notice.id}?keepFiles=${keep}`);
      const { committee, filed = keep && { committee } } = notice;
      Object.assign(notice, { withdrawn: true, filed });
    },
  },

  refile: {
    weight: 1,
    given: { notice: aNotice, committee: anAudience },
    says: ({ notice, committee }) =>
      `The file of ${notice.name} is filed for ${nameOfAudience(committee)}`,
    async run(model, { secretary }, { notice, committee }) {
      const filed = { committee };
      await secretary.patch(`/documents/${notice.fileId}`, {
        place: whomOf(filed),
      });
      Object.assign(notice, { filed });
    },
  },

  browse: {
    weight: 2,
    given: {
      person: oneOf(model =>
        activePeople(model).filter(({ role }) => role !== 'secretariat'),
      ),
    },
    when: ({ notices }) => notices.length > 0,
    says: ({ person }) =>
      `${person.name} looks through the notices and documents`,
    async run(model, club, { person }) {
      const { get } = await club.signIn(person);
      const lists = {
        '/announcements': notice => isFor(model, notice, person),
        '/documents': notice => isFor(model, notice.filed || notice, person),
      };
      for (const [path, isListed] of Object.entries(lists))
        assert.deepEqual(
          titlesOf((await get(path)).items),
          titlesOf(model.notices.filter(isListed)).reverse(),
        );
    },
  },
};
