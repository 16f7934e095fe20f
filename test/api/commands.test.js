import { expect, test } from '@playwright/test';
import { signInByMail } from '../support/hostedLogin.js';
import { createClubByCommand, withRelease } from '../support/release.js';

test('club:create makes a club that holds only its secretariat', () =>
  withRelease(async release => {
    const create = options => createClubByCommand(release.databaseUrl, options);
    await create();
    const secretary = await signInByMail(
      release,
      'sakura',
      'secretary@example.org',
    );
    expect((await secretary.get('/members')).items).toMatchObject([
      { role: 'secretariat' },
    ]);

    await expect(create()).rejects.toThrow('That club code is taken');
    await expect(create({ code: 'DEMO' })).rejects.toThrow(
      'That club code is taken',
    );
    await expect(
      create({ code: 'mars', timezone: 'Mars/Base' }),
    ).rejects.toThrow('time zone’s name');
  }));
