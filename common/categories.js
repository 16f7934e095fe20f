/** What a document may be filed under. */
export const categories = ['newsletter', 'material', 'other'];
