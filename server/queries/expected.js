// The one answer to "who is coming?", for the door, the meal count and closing. `event`
// and `member` are aliases in the caller's statement, and `reply` is that of their row
// of `responses`, left joined. The caller sees to it that they are in the audience.

export const isExpected = (event, member, reply) =>
  `(${reply}.answer = 'attend') is true`;
