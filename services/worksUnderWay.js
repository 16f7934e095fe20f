let works = [];
const listeners = new Set();

function change(next) {
  works = next;
  listeners.forEach(listener => listener());
}

/** Each is `{id, memberId, name, stage, fraction, stop}`, the oldest first. */
export const worksUnderWay = () => works;

export function watchWorks(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const showWork = work =>
  change(
    works.some(({ id }) => id === work.id)
      ? works.map(old => (old.id === work.id ? work : old))
      : [...works, work],
  );

export const hideWork = id => change(works.filter(work => work.id !== id));
