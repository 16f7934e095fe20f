import { pickWith } from './browserFiles.js';

export const press =
  (name, role = 'button') =>
  page =>
    page.getByRole(role, { name }).first().click();

// The answer may have to wait for a new process.
const importing = (name, content) => page =>
  Promise.all([
    page.waitForResponse('**/import', { timeout: 0 }),
    pickWith(page, 'Choose a file', name, Buffer.from(content)),
  ]);

const pickBook = importing('book.csv', 'Name,2026-07-15,2026-07-22\nAiko,P,M');
const pickRoster = importing(
  'roster.csv',
  'Name,Joined,Handy\nPia,03/04/2021,202-555-0104',
);

// For each route: words that it `shows` once loaded, what its path's id is `of`,
// and `steps` to its dialogs and other states, each with the words that follow.
// It is opened `by` the secretary, unless it names the member.
export const screenCases = {
  Home: {
    shows: 'Someone rang',
    steps: [[press('Order and extra meals'), 'Meals ordered']],
  },
  Calendar: { shows: 'Next: ', steps: [[press('Next: '), 'April lunch']] },
  Notices: { shows: 'Unread' },
  Members: { shows: 'Youth' },
  Admin: { shows: 'Review 1 make-up' },
  Duties: { by: 'member', shows: 'April lunch' },
  MyPage: {
    shows: '100.0%',
    steps: [
      [press('Turn on the feed'), 'Copy the address'],
      [press('Sign out'), 'Sign out of'],
    ],
  },
  Makeups: { shows: 'Hillside Club' },
  NewMakeup: {
    shows: 'Visited club',
    steps: [[press('Submit'), 'This is required']],
  },
  MakeupApprovals: {
    shows: 'Hillside Club',
    steps: [[press('Reject'), 'The member will read this']],
  },
  MakeupEntry: { shows: 'Aiko' },
  Door: {
    of: 'event',
    shows: 'Expected',
    steps: [
      [press('Aiko', 'checkbox'), '1 arrived'],
      [press('Visitors'), 'Add a visitor'],
      [press('Show the code'), 'camera here'],
      [press('Add a visitor'), 'Club (optional)'],
    ],
  },
  CheckIn: {
    of: 'code',
    shows: 'signed in as',
    steps: [[press('Check in'), 'You are checked in']],
  },
  Sheet: {
    of: 'held',
    shows: 'Aiko',
    steps: [
      [press('More choices'), 'Exempt at this meeting'],
      [press('Excused'), 'not saved yet'],
      [press('Add to the sheet'), 'Shiro'],
    ],
  },
  Report: {
    shows: 'Aiko',
    steps: [[press('Other dates', 'radio'), 'First day']],
  },
  MonthReport: { shows: 'Members at the start' },
  AttendanceBook: {
    shows: 'Aiko',
    steps: [
      [press('Aiko, Tue 30 Mar'), 'Change to present'],
      [press('Enter a make-up'), 'Visited club'],
    ],
  },
  MemberAttendance: { of: 'member', shows: 'Meeting of' },
  ClubSettings: { shows: 'Asia/Tokyo' },
  NewSeries: { shows: 'Public holidays start unticked' },
  EventDetail: {
    of: 'event',
    shows: 'Cannot be reached',
    steps: [[press('Aiko'), 'Reply for Aiko']],
  },
  NewEvent: { shows: 'Reply deadline' },
  EditEvent: { of: 'event', shows: 'Reply deadline' },
  MemberDetail: {
    of: 'member',
    shows: 'Youth',
    steps: [
      [press('Member’s attendance'), 'Meeting of'],
      [press('Back'), 'Youth'],
      [press('Add leave'), 'Last day'],
    ],
  },
  History: { shows: 'sent the notice' },
  HistoryParts: { of: 'entry', shows: 'on the committee' },
  MemberHistory: { of: 'member', shows: 'to the roster' },
  EventHistory: { of: 'held', shows: 'closed “Meeting of' },
  MergeMember: {
    of: 'member',
    shows: 'Choose the other entry',
    steps: [[press('Shiro'), 'This cannot be undone']],
  },
  ManageMembers: { shows: 'Aiko' },
  ClubFields: {
    shows: 'Only the secretariat sees these',
    steps: [[press('Add a field'), 'Name of the field']],
  },
  NewMember: { shows: 'Position' },
  EditMember: {
    of: 'member',
    shows: 'Deactivate',
    steps: [[press('Deactivate'), 'Last day with the club']],
  },
  EditPeriods: {
    of: 'member',
    shows: 'Period 1',
    steps: [[press('Never a member'), 'Make office staff']],
  },
  BookImport: {
    shows: 'Choose a file',
    steps: [
      [pickBook, 'What does “P” mean?'],
      [press('Accept all 2 suggestions'), 'Ready to import'],
    ],
  },
  RosterImport: {
    shows: 'Choose a file',
    steps: [
      [pickRoster, 'Which date is'],
      [press('Handy'), 'Family kana'],
    ],
  },
  Welcome: {
    shows: 'Aiko',
    steps: [[press('Read the mail'), 'If you get stuck']],
  },
  Committees: { shows: 'Youth' },
  CommitteeDetail: { of: 'committee', shows: 'Aiko' },
  NewCommittee: { shows: 'Aiko' },
  EditCommittee: { of: 'committee', shows: 'Vice-chair' },
  NextYear: {
    shows: 'Youth',
    steps: [[press('Add an office'), 'More than one person']],
  },
  ThisYear: { shows: 'Youth', steps: [[press('Members Aiko'), 'Untick all']] },
  Handover: {
    of: 'secretary',
    shows: 'Aiko',
    steps: [
      [press('Aiko', 'checkbox'), 'Predecessor'],
      [press('Stays', 'radio'), 'Own e-mail'],
      [press('See what'), 'Hand over to Aiko'],
    ],
  },
  NoticeDetail: { of: 'notice', shows: 'Read by' },
  NewNotice: { shows: 'Send now' },
  CorrectNotice: { of: 'notice', shows: 'bulletin.pdf' },
  NoticeUnread: { of: 'notice', shows: 'Aiko' },
  Documents: { shows: 'April bulletin' },
  DocumentCategory: { of: 'category', shows: 'April bulletin' },
  DocumentDetail: { of: 'document', shows: 'bulletin.pdf' },
  EditDocument: { of: 'document', shows: 'Who can open it' },
  DocumentUpload: { shows: 'Choose a file' },
  Polls: { shows: 'Open polls' },
  PollDetail: {
    of: 'poll',
    shows: 'Best so far',
    steps: [[press('Names'), 'Aiko']],
  },
  NewPoll: { shows: 'Youth' },
  EditPoll: { of: 'poll', shows: 'Description' },
};

// These have other parts in a wide window. The rest only move theirs.
export const DIFFERENT_AT_A_DESK = [
  'Home',
  'Calendar',
  'Notices',
  'Members',
  'MakeupApprovals',
  'EventDetail',
  'Door',
  'Sheet',
  'AttendanceBook',
  'Report',
];
