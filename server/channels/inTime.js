/** `work(signal)`, which is aborted and given up on if it takes longer than `ms`. */
export function inTime(ms, work) {
  const late = new AbortController();
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      late.abort();
      reject(late.signal.reason);
    }, ms);
    work(late.signal).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
