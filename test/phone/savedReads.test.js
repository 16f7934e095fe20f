import { RELEASE } from '../../common/release.js';
import {
  eventually,
  kill,
  launch,
  moveTo,
  press,
  runBackgroundTask,
  see,
  setNetwork,
  signIn,
  wake,
} from './support/app.js';
import { phone } from './support/phone.js';
import { addClub } from './support/server.js';

const READS = 'persist:tsudoi.reads';

/** Gives the saved Home a shape that today's screen cannot bear. */
const reshapeHome = () =>
  phone.storage.set(
    READS,
    phone.storage.get(READS).replace('unanswered', 'waiting'),
  );

async function readHomeAndQuit() {
  const club = await addClub();
  await club.addMeeting();
  launch();
  await signIn(club);
  moveTo('background');
  kill();
  return club;
}

test('Home is there after a restart in airplane mode', async () => {
  await readHomeAndQuit();
  phone.network = 'down';
  launch();
  await see(/April lunch/);
  await see('Offline — showing saved data');
  await press('Attend');
  await see(/You are offline, so nothing was sent/);
});

describe('so is the next meeting, which was never opened,', () => {
  const install = release =>
    jest.doMock('../../common/release.js', () => ({ RELEASE: release }));
  afterEach(() => install(RELEASE));

  /** Leaves a phone that was last used when both app and server were an earlier release. */
  async function stockEarlierRelease() {
    const club = await addClub();
    await club.addMeeting({ agenda: 'Bees' });
    launch();
    await signIn(club);
    await eventually(() =>
      expect(phone.storage.get(READS)).toContain('isToday'),
    );
    kill();
    phone.storage.forEach((row, key) =>
      phone.storage.set(
        key,
        row.replaceAll(RELEASE, 'earlier').replace('stamp', 'oldStamp'),
      ),
    );
  }

  async function openMeetingOffline() {
    kill();
    phone.network = 'down';
    launch();
    await press(/April lunch/);
    await see('Agenda');
  }

  test('after an update that followed the server’s', async () => {
    await stockEarlierRelease();
    install('earlier');
    launch();
    await eventually(() =>
      expect(JSON.parse(phone.storage.get(READS)).reads).not.toContain(
        '"earlier"',
      ),
    );

    install(RELEASE);
    await openMeetingOffline();
  });

  test('after an update that had to drop it, and a turn in the background', async () => {
    await stockEarlierRelease();
    reshapeHome();
    wake();
    await runBackgroundTask();

    await openMeetingOffline();
  });
});

test('the newest reads are kept, in a row that Android can read back', async () => {
  wake();
  const { persistor, restored } = jest.requireActual('../../redux/store.js');
  const { queryClientFor } = jest.requireActual(
    '../../services/queryClients.js',
  );
  await restored;
  const client = queryClientFor('sakura');

  for (let id = 1; id <= 100; id += 1)
    client.setQueryData(['notice', id], {
      body: `<${id}>${'例"'.repeat(10_000)}`,
    });
  client.setQueryData(['report'], 'x'.repeat(3_000_000));
  await persistor.flush();

  const row = phone.storage.get(READS);
  expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
  expect([row.includes('<100>'), row.includes('<1>')]).toEqual([true, false]);
});

test('a crash is reported with the club’s id alone, and there is a way back', async () => {
  phone.hasFirebase = true;
  const club = await readHomeAndQuit();
  reshapeHome();
  jest.spyOn(console, 'error').mockImplementation(() => {});

  // Offline, or a fresh Home could replace it before it is drawn.
  phone.network = 'down';
  launch();
  await see('Something went wrong');
  await eventually(() => expect(phone.crashes).toHaveLength(1));
  expect(phone.crashTags).toEqual({ clubId: club.id });

  setNetwork('up');
  await press('Back to Home');
  await see(/April lunch/);
});
