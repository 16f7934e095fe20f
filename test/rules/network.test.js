import { expect, test } from '@playwright/test';
import { networkOf } from '../../server/rules/network.js';

const callersAmong = (...ips) => new Set(ips.map(networkOf)).size;

test('an IPv6 line is one caller, whichever of its addresses it uses', () => {
  expect(
    callersAmong('2001:db8::', '2001:db8::1', '2001:db8:0:0:a:b:c:d'),
  ).toBe(1);
  expect(callersAmong('2001:db8::1', '2001:db8::1:a:b:c:d', '::1')).toBe(3);
  expect(callersAmong('::ffff:192.0.2.1', '::ffff:192.0.2.2')).toBe(2);
});
