/** Whether the server lets the reader do this to a thing. One that does not say allows nothing. */
export const allows = (thing, verb) => thing?.can?.includes(verb) ?? false;
