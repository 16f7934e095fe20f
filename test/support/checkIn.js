/** The code on a door's screen: its `url`, its parts, and its `path` in the API. */
export async function codeAt(caller, { id }) {
  const { url } = await caller.get(`/events/${id}/check-in-code`);
  const token = new URL(url).pathname.split('/').at(-1);
  return { url, id, token, path: `/events/${id}/check-in/${token}` };
}
