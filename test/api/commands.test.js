import { expect, test } from '../support/fixtures.js';
import { signInByMail } from '../support/hostedLogin.js';
import { addLiveClub } from '../support/liveClub.js';
import {
  createClubByCommand,
  runScript,
  withRelease,
} from '../support/release.js';

test('club:create makes a club that holds only its secretariat', () =>
  withRelease(async release => {
    const create = options => createClubByCommand(release.databaseUrl, options);
    await create({ 'admin-kind': 'staff' });
    const secretary = await signInByMail(
      release,
      'sakura',
      'secretary@example.org',
    );
    expect((await secretary.get('/members')).items).toMatchObject([
      { role: 'secretariat', kind: 'staff' },
    ]);

    await expect(create()).rejects.toThrow('That club code is taken');
    await expect(create({ code: 'DEMO' })).rejects.toThrow(
      'That club code is taken',
    );
    await expect(
      create({ code: 'mars', timezone: 'Mars/Base' }),
    ).rejects.toThrow('time zone’s name');
  }));

const recover = ({ databaseUrl }, options) =>
  runScript(
    'club:recover',
    { DATABASE_URL: databaseUrl },
    { code: 'sakura', ...options },
  );

test('club:recover gives a secretary a new address, and shuts out whoever has the old one', () =>
  withRelease(async release => {
    const { secretary } = await addLiveClub(release);
    expect((await recover(release)).stdout).toContain(
      `Setsuko Jimu <${secretary.email}>`,
    );
    expect((await secretary.tries.get('/home')).status).toBe(200);

    await recover(release, {
      member: 'setsuko jimu',
      email: 'New@example.org',
    });
    expect((await secretary.tries.get('/home')).status).toBe(401);
    expect(
      await signInByMail(release, 'sakura', 'new@example.org'),
    ).toMatchObject({ id: secretary.id, role: 'secretariat' });
  }));

test('club:recover promotes one member, and changes nothing when in doubt', () =>
  withRelease(async release => {
    const club = await addLiveClub(release);
    const aiko = await club.addMember('Aiko');
    await club.addMember('Aiko', { email: null });
    await club.addMember('Gone', { active: false });
    const roster = () => club.secretary.get('/members');
    const before = await roster();

    for (const [options, words] of [
      [{ code: 'zz99' }, 'Club code not found'],
      [{ code: 'demo' }, 'Club code not found'],
      [{ member: 'Gone' }, 'No active member'],
      [{ member: 'Aiko' }, 'More than one member'],
      [{ member: aiko.email, email: club.secretary.email }, 'email: '],
    ]) {
      await expect(recover(release, options)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(words),
      });
    }
    expect(await roster()).toEqual(before);

    await recover(release, { member: aiko.email });
    expect((await aiko.tries.post('/members', { name: 'Ben' })).status).toBe(
      201,
    );
  }));
