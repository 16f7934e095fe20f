import { nextMail } from './mail.js';

/** The mail since it was last asked for, each as "reader: headline". */
export const nextHeadlines = async server =>
  (await nextMail(server))
    .map(({ to, subject }) => subject.replace('Sakura Club', to.split('@')[0]))
    .sort();

/** What `nextHeadlines` says of one invitation each to `aMeeting` and `aPoll`. */
export const bothInvitations = reader => [
  `${reader}: April lunch`,
  `${reader}: Date poll – Spring dinner`,
];
