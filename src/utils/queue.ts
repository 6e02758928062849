/** Runs jobs one at a time, in order. One that fails holds up no other. */
export function createQueue() {
  let latest: Promise<unknown> = Promise.resolve();
  return function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const done = latest.then(job, job);
    latest = done;
    return done;
  };
}
