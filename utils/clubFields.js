/** What a member's list of `values` has for one of the club's fields. */
export const valueIn = (values, { id }) =>
  values?.find(({ fieldId }) => fieldId === id)?.value ?? '';
