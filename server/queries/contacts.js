import { may } from '../rights.js';

// The one answer to "who gets this member's `phone` or `email`?".

/** A contact as every member may have it: null if its owner hides it. */
export const sharedContact = (member, contact) =>
  `case when not ${member}.hide_${contact} then ${member}.${contact} end`;

/** Whether a `reader`, whose id is `$viewerId`, may know what this member hides. */
export const seesHidden = (reader, member) =>
  may(reader, 'contacts.seeAll') ? 'true' : `${member}.id = $viewerId`;

export const contactFor = (reader, member, contact) =>
  `case when ${seesHidden(reader, member)} then ${member}.${contact}
    else ${sharedContact(member, contact)} end`;
