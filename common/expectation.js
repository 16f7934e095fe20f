/** What the door expects of a person before they arrive. */
export function expectationOf({ expected, answer }) {
  if (expected) return answer ? 'expected' : 'assumed';
  return answer ? 'absent' : 'noReply';
}
