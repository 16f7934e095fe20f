import { createHash } from 'node:crypto';
import { APP_REDIRECT } from '../../common/addresses.js';
import { splitToken } from '../../server/rules/tokenHalves.js';
import { addDouble, aVisit, hold, makeUp, onDay } from './attendance.js';
import { codeAt } from './checkIn.js';
import { addCommittee } from './committees.js';
import { addDocument, addNotice } from './documents.js';
import { tap, visitorsOf } from './door.js';
import { turnOnFeed } from './feed.js';
import { codeAfter } from './hostedLogin.js';
import { inboxOf } from './inbox.js';
import { tokenFor } from './links.js';
import { aPoll, marking } from './polls.js';

/** In each text of a full club that its member Aiko must never be sent. */
export const NOT_FOR_AIKO = 'Confidential';

const HOME_PHONE = '03-5550-0199';

/** Three sign-ins under way, one ready for each step after the address. */
async function startSignIns({ nobody, sms }, club, sharer) {
  const handOffFor = verifier => ({
    club: club.code,
    redirect_uri: APP_REDIRECT,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    state: 'a-state',
  });
  const submit = (path, handOff, fields) =>
    nobody.tries.post(path, new URLSearchParams({ ...handOff, ...fields }));

  async function ask(handOff) {
    let page;
    const code = await codeAfter(sms.sent, async () => {
      page = await submit('/auth/login', handOff, { contact: HOME_PHONE });
    });
    return { code, attempt: /"attempt" value="(.+?)"/.exec(page.body)[1] };
  }
  async function verify(handOff) {
    const asked = await ask(handOff);
    await submit('/auth/code', handOff, asked);
    return { attempt: asked.attempt, memberId: sharer.id };
  }
  // Under a challenge of its own, or redeeming it would end the other two.
  const codeVerifier = `${club.code}-verifier-`.repeat(4);
  const ahead = handOffFor(codeVerifier);
  const { headers } = await submit('/auth/member', ahead, await verify(ahead));
  const code = new URL(headers.location).searchParams.get('code');

  const handOff = handOffFor(club.code);
  return {
    handOff,
    asked: await ask(handOff),
    verified: await verify(handOff),
    granted: { code, codeVerifier },
  };
}

/** What a committee that Aiko is not on has, and what is Ben's alone. */
async function addHiddenThings(club, ben, meeting) {
  const title = NOT_FOR_AIKO;
  const { id: committeeId } = await addCommittee(club, 'Nominations', [ben]);
  const event = await club.addMeeting({
    title,
    type: 'committee',
    committeeId,
  });
  const document = await addDocument(club, { title, eventId: event.id });
  const poll = await club.secretary.post(
    '/polls',
    aPoll({ title, committeeId }),
  );
  const makeup = await ben.post(
    '/makeups',
    aVisit('2027-04-01', { note: title }),
  );
  await ben.put(`/events/${meeting.id}/response`, {
    answer: 'absent',
    comment: title,
  });
  return {
    event,
    document,
    notice: await addNotice(club, { title, committeeId }),
    poll,
    candidate: poll.candidates[0],
    makeup,
    spareMakeup: makeup,
  };
}

/** This morning's meeting, still open, which Ben and two visitors came to. */
async function addDoor({ secretary, addMeeting }, ben) {
  const todaysEvent = await addMeeting({
    ...onDay('2027-04-05'),
    startsAt: '2027-04-05T07:30',
    endsAt: '2027-04-05T08:30',
  });
  await tap(secretary, todaysEvent, ben);
  const addVisitor = name => secretary.post(visitorsOf(todaysEvent), { name });
  return {
    todaysEvent,
    visitor: await addVisitor('Lena Voss'),
    spareVisitor: await addVisitor('Omar Reed'),
  };
}

const idsOf = things =>
  Object.fromEntries(
    Object.entries(things).map(([name, { id }]) => [name, id]),
  );

/**
 * A club with something for every route to act on, under `ids` and `keys`.
 * Routes that use a thing up have a spare, so they can be called in any order.
 */
export async function addFullClub(server, code = 'sakura') {
  const club = await server.addClub({ code, name: `${code} club` });
  const { post } = club.secretary;
  const aiko = await club.addMember('Aiko', { phone: '090-5550-0101' });
  const ben = await club.addMember('Ben');
  const umi = await club.addMember('Umi', { phone: HOME_PHONE });
  await club.addMember('Sora', { phone: HOME_PHONE, position: code });

  const title = `${code} matters`;
  const event = await club.addMeeting({ title });
  const hidden = await addHiddenThings(club, ben, event);
  const poll = await post('/polls', aPoll({ title }));
  const pollToFix = await post('/polls', aPoll());
  await ben.put(`/polls/${poll.id}/answers`, marking(poll, 'no'));
  const apply = day => aiko.post('/makeups', aVisit(`2027-03-${day}`));
  const cancelled = async () =>
    post(`/events/${(await club.addMeeting()).id}/cancel`);

  const ids = idsOf({
    member: ben,
    spareMember: await post('/members', { name: 'Chie' }),
    spareSecretary: await club.addMember('Fumi', { role: 'secretariat' }),
    newcomer: await post('/members', { name: 'Nao', email: 'nao@example.org' }),
    duplicate: await post('/members', { name: 'Benjamin' }),
    clubField: await post('/club/fields', { name: 'Company' }),
    spareField: await post('/club/fields', { name: 'Fax' }),
    memberToDelete: await post('/members', { name: 'Slip' }),
    memberToErase: await post('/members', { name: 'Goro', active: false }),
    leave: await post(`/members/${ben.id}/leaves`, {
      from: '2027-06-01',
      to: '2027-06-30',
    }),
    committee: await addCommittee(club, title, [aiko, ben]),
    spareCommittee: await addCommittee(club, 'Spare'),
    event,
    eventToEdit: await club.addMeeting(),
    spareEvent: await club.addMeeting(),
    heldEvent: await hold(club, '2027-03-30', { present: [aiko] }),
    ...(await addDoor(club, ben)),
    eventToRestore: await cancelled(),
    eventToDelete: await cancelled(),
    eventToReopen: await hold(club, '2027-03-23', { present: [aiko] }),
    makeup: await apply(26),
    makeupToReject: await apply(27),
    approvedMakeup: await post(`/makeups/${(await apply(28)).id}/approve`),
    spareMakeup: await apply(29),
    doubledMakeup: await addDouble(
      server,
      club,
      await makeUp(club, umi, '2027-04-01'),
    ),
    poll,
    candidate: poll.candidates[0],
    pollToFix,
    candidateToFix: pollToFix.candidates[0],
    sparePoll: await post('/polls', aPoll()),
    notice: await addNotice(club, {
      title,
      attachmentIds: [hidden.document.id],
    }),
    spareNotice: await addNotice(club),
    document: await addDocument(club, { title }),
    spareDocument: await addDocument(club),
    historyEntry: (await club.secretary.get('/history')).items[0],
  });
  const invitation = (await inboxOf(umi)).find(
    ({ eventId }) => eventId === event.id,
  );
  const db = server.database.forClub(club);
  const bulletin = await addNotice(club, {
    attachmentIds: [(await addDocument(club, { purpose: 'notice' })).id],
    linkFiles: true,
  });
  const keys = {
    ...(await startSignIns(server, club, umi)),
    checkInToken: (await codeAt(club.secretary, { id: ids.todaysEvent })).token,
    replyToken: invitation.replyToken,
    halves: splitToken(umi.token),
    eventFileUrl: (await umi.get(`/events/${event.id}/calendar-link`)).url,
    pollToken: await tokenFor(db, umi, poll),
    fileToken: await tokenFor(db, umi, bulletin),
    feedToken: /([\w-]+)\.ics$/.exec(await turnOnFeed(umi))[1],
  };

  return {
    ...club,
    aiko,
    ben,
    ids,
    keys,
    hiddenIds: idsOf(hidden),
    /** The least caller with this access, in a session that they may end. */
    callerWith: async access =>
      access === 'public'
        ? server.nobody
        : club.signIn(access === 'member' ? aiko : club.secretary),
  };
}
