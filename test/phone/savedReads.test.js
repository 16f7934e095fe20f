import { setImmediate } from 'node:timers/promises';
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

const savedRows = () =>
  [...phone.storage].filter(([name]) => name.startsWith(`${READS}.`));
const savedText = () => savedRows().join();

/** Gives the saved Home a shape that today's screen cannot bear. */
const reshapeHome = () =>
  savedRows().forEach(([name, row]) =>
    phone.storage.set(name, row.replace('unanswered', 'waiting')),
  );

async function readHomeAndQuit() {
  const club = await addClub();
  await club.addMeeting();
  launch();
  await signIn(club);
  moveTo('background');
  await setImmediate();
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
    await eventually(() => expect(savedText()).toContain('isToday'));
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
    await eventually(() => expect(savedText()).not.toContain('"earlier"'));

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

describe('the device’s rows', () => {
  async function wakeWithCache() {
    wake();
    const { persistor, restored } = jest.requireActual('../../redux/store.js');
    const { dropReads, queryClientFor } = jest.requireActual(
      '../../services/queryClients.js',
    );
    await restored;
    return { ...persistor, dropReads, client: queryClientFor('sakura') };
  }

  test('hold the newest reads, within what Android can read back, from launch to launch', async () => {
    for (const first of [1, 101]) {
      const { client, flush } = await wakeWithCache();
      for (let id = first; id < first + 20; id += 1) {
        jest.spyOn(Date, 'now').mockReturnValue(id);
        client.setQueryData(['notice', id], `<${id}>${'例"'.repeat(10_000)}`);
        jest.spyOn(Date, 'now').mockRestore();
        await flush();
      }
      client.setQueryData(['report'], 'x'.repeat(3_000_000));
      await flush();
      kill();
    }

    expect(Buffer.byteLength(savedText())).toBeLessThan(2_000_000);
    expect([1, 20, 120].filter(id => savedText().includes(`<${id}>`))).toEqual([
      20, 120,
    ]);
  });

  test('are written only for a read that changed', async () => {
    const { client, flush } = await wakeWithCache();
    client.setQueryData(['members'], ['Ada']);
    await flush();

    const writes = jest.spyOn(phone.storage, 'set');
    client.setQueryData(['home'], 'news');
    await flush();

    expect(writes.mock.calls.join()).toContain('news');
    expect(writes.mock.calls.join()).not.toContain('Ada');
    expect(savedText()).toContain('Ada');
  });

  test('are lost one by one when damaged', async () => {
    const names = ['home', 'members', 'polls'];
    const before = await wakeWithCache();
    names.forEach(name => before.client.setQueryData([name], [name]));
    await before.flush();
    kill();
    const cut = (name, end) => {
      const row = `${READS}.sakura.["${name}"]`;
      phone.storage.set(row, phone.storage.get(row).slice(0, end));
    };
    cut('members', 9);
    cut('polls', -2);

    const { client } = await wakeWithCache();
    expect(names.flatMap(name => client.getQueryData([name]) ?? [])).toEqual([
      'home',
    ]);
  });

  test('go at a sign-out, with another tab’s and one that was on its way', async () => {
    const { client, dropReads, flush } = await wakeWithCache();
    phone.storage.set(`${READS}.sakura.["polls"]`, '{}\n[]');
    client.setQueryData(['members'], ['Ada']);
    flush();
    dropReads('sakura');
    await flush();

    expect(savedRows()).toEqual([]);
  });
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
