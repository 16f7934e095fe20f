import { expect, test } from '@playwright/test';
import { faultOf } from '../../server/rules/mailFaults.js';

const refused = (command, response) =>
  faultOf({ command, response, responseCode: parseInt(response, 10) });

test('only a recipient’s own fault can be final', () => {
  for (const status of [
    '5.1.1',
    '5.1.2',
    '5.1.3',
    '5.1.6',
    '5.1.10',
    '5.2.1',
  ]) {
    expect(refused('RCPT TO', `550-${status} No`).kind).toBe('recipient');
    expect(refused('DATA', `554 ${status} No`).kind).toBe('recipient');
    expect(refused('MAIL FROM', `550 ${status} No`).kind).toBe('account');
  }
  for (const [command, response, kind] of [
    ['RCPT TO', '551 Not here', 'bare'],
    ['RCPT TO', '553 Not from 10.5.1.1', 'bare'],
    ['RCPT TO', '553 sorry, not in my list of rcpthosts (#5.7.1)', 'unclear'],
    ['RCPT TO', '554 No', 'unclear'],
    ['RCPT TO', '550 5.1.11 No', 'unclear'],
    ['RCPT TO', '550 5.7.1 No', 'unclear'],
    ['DATA', '550 No', 'unclear'],
    ['RCPT TO', '450 4.1.1 Not yet', 'mailbox'],
    ['RCPT TO', '552 5.2.2 Full', 'mailbox'],
    ['RCPT TO', '553 5.1.8 Bad sender', 'account'],
    ['RCPT TO', '530 Log in first', 'account'],
  ])
    expect(refused(command, response).kind, response).toBe(kind);
});

test('refusals are the same whatever address or queue number they quote', () => {
  const replies = [
    '550 <a@example.org>: No relay id=1x',
    '550 <b@example.org>: No relay id=2y',
    '550 <c@example.org>: No such user',
  ].map(response => refused('RCPT TO', response).reply);
  expect(replies[0]).toBe(replies[1]);
  expect(replies[0]).not.toBe(replies[2]);
});
