import { Refusal } from '../../common/Refusal.js';
import { languages } from '../../common/words.js';
import { readBookFile } from '../formats/bookFile.js';
import {
  listApprovedMakeups,
  listEventsOn,
  lockEventsOn,
} from '../queries/book.js';
import { erasedName } from '../queries/names.js';
import { periodOf, planBook } from '../rules/book/plan.js';
import { clubToday } from '../rules/clubTime.js';
import { excerpt, tidy } from '../rules/tables/cells.js';
import { unanswered } from '../rules/tables/doubts.js';
import { bookPreview, digestOf } from '../views/bookPreview.js';
import { saveBook } from './bookSaving.js';
import { lockRoster } from './members.js';
import { toldApart } from './namesakes.js';
import { readReport, rehearseAmendment } from './rates.js';

const asAnswers = marks =>
  Object.fromEntries(
    Object.entries(marks).map(([mark, meaning]) => [
      `mark:${excerpt(tidy(mark))}`,
      meaning,
    ]),
  );

const isReady = ({ problems, doubts }) =>
  problems.length + unanswered(doubts).length === 0;

async function lockAndPlan(db, book, answers, now) {
  const today = clubToday(db.club, now);
  // Coming meetings stay free for replies.
  const dates = book.dates.filter(date => date <= today);
  await lockEventsOn(db, dates);
  const roster = await lockRoster(db);
  const distinct = (await toldApart(db, db.actor.member, now))(roster);
  const names = new Map(distinct.map(({ id, name }) => [id, name]));
  const known = {
    roster,
    events: await listEventsOn(db, dates, now),
    makeups: await listApprovedMakeups(db),
    nameOf: ({ id }) => names.get(id),
    erasedNames: languages.map(erasedName),
    club: db.club,
    today,
  };
  return planBook(book, known, answers);
}

const save = ({ db: outside, now, progress }, makePlan, digest) =>
  outside.transaction(async db => {
    const plan = await makePlan(db);
    if (!isReady(plan)) return { plan };
    // A save that comes twice has nothing left to replace.
    if (digest && plan.replaced.length > 0 && digest !== digestOf(plan))
      throw new Refusal('previewOutdated');
    await saveBook(db, plan, now, done => progress('saving', done));
    return { plan, saved: true };
  });

const rehearse = ({ db: outside, now, progress }, makePlan) =>
  rehearseAmendment(outside, async db => {
    const plan = await makePlan(db);
    if (!isReady(plan) || plan.meetings.length === 0)
      return { plan, meetings: [] };
    await saveBook(db, plan, now, done => progress('checking', done));
    return {
      plan,
      report: await readReport(db, periodOf(plan)),
      meetings: plan.meetings.map(({ startsAt, date }) => ({
        startsAt: startsAt ?? date,
      })),
    };
  });

/** Previews an attendance book. With `commit` and no problem, it saves all of it instead. */
export async function importBook(call, bytes) {
  const { db, now, progress } = call;
  const { commit, digest, marks = {}, ...options } = call.body;
  const { club } = db;
  progress('reading');
  const book = await readBookFile(bytes, {
    ...options,
    language: club.language,
    startMonth: club.fiscalYearStartMonth,
    today: clubToday(club, now),
  });
  progress('checking');
  const answers = { ...asAnswers(marks), ...options.answers };
  const makePlan = inside => lockAndPlan(inside, book, answers, now);
  return bookPreview(
    book,
    await (commit ? save(call, makePlan, digest) : rehearse(call, makePlan)),
    club,
  );
}
