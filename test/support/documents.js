export const PDF_BYTES = Buffer.from('%PDF-1.4 April bulletin');

/** The multipart body of `POST /documents`. */
export function aDocument({
  bytes = PDF_BYTES,
  name = 'bulletin.pdf',
  type = 'application/pdf',
  ...fields
} = {}) {
  const form = new FormData();
  Object.entries({
    title: 'April bulletin',
    category: 'newsletter',
    ...fields,
  }).forEach(([field, value]) => form.append(field, value));
  form.append('file', new Blob([bytes], { type }), name);
  return form;
}

export const addDocument = (club, facts) =>
  club.secretary.post('/documents', aDocument(facts));

export const aNotice = facts => ({
  title: 'Dues for the half year',
  body: 'Please pay by the end of April.',
  ...facts,
});

export const addNotice = (club, facts) =>
  club.secretary.post('/announcements', aNotice(facts));

export const titlesOf = items => items.map(({ title }) => title);
