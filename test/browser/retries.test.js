import { button, field } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

for (const { thing, screen, path, list = path, fields, buttons } of [
  {
    thing: 'announcement',
    screen: 'notices/new',
    path: '/announcements',
    fields: { Title: 'Dues', Message: 'Please pay by Friday.' },
    buttons: ['Send now', 'Send to everyone'],
  },
  {
    thing: 'event',
    screen: 'events/new',
    path: '/events',
    list: '/events?from=2027-01-01&to=2027-12-31',
    fields: { Title: 'April lunch' },
    buttons: ['Save'],
  },
  {
    thing: 'make-up',
    screen: 'makeups/new',
    path: '/makeups',
    fields: { 'Visited club': 'Hillside Club', Date: '2027-03-28' },
    buttons: ['Submit'],
  },
]) {
  test(`the app finds out that one ${thing} was made, when the answer is lost`, async ({
    server,
    club: { secretary },
    open,
  }) => {
    const page = await open(secretary, screen);
    const made = async () => (await secretary.get(list)).items;
    async function submit() {
      for (const name of buttons) await button(page, name).click();
    }
    for (const [label, value] of Object.entries(fields))
      await field(page, label).fill(value);
    await page.route(
      `${server.url}${path}`,
      async route => {
        await route.fetch();
        await route.abort('timedout');
      },
      { times: 1 },
    );

    await submit();
    await expect(field(page, Object.keys(fields)[0])).toBeHidden();
    expect(await made()).toHaveLength(1);
  });
}
