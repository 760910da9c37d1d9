export const pause = (ms = 0) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Runs jobs one at a time, in the order given. A job that fails holds up none after it. */
export const createTurns = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
};

/** Stops waiting after `ms`. The work itself goes on. */
export const within = <T>(ms: number, work: Promise<T>, late: () => Error) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(late()), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const FIRST_WAIT = 1000;
const LONGEST_WAIT = 60_000;

/** Calls `retry` after each failure, waiting twice as long each time. */
export const createBackoff = (retry: () => void) => {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    fail: () => {
      clearTimeout(timer);
      timer = setTimeout(retry, Math.min(FIRST_WAIT * 2 ** failures++, LONGEST_WAIT));
    },
    reset: () => {
      clearTimeout(timer);
      failures = 0;
    }
  };
};

/** A job that never overlaps itself, runs again if asked meanwhile, and is retried with back-off when it throws. */
export const createChore = (job: () => Promise<unknown>) => {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;

  const drain = async () => {
    // Lets `running` be set first, and folds requests made in one tick into one run.
    await Promise.resolve();
    while (wanted && !stopped) {
      wanted = false;
      await job().then(backoff.reset, () => stopped || backoff.fail());
    }
    running = undefined;
  };
  const run = () => {
    wanted = true;
    return (running ??= drain());
  };
  const backoff = createBackoff(() => void run());

  return {
    run,
    stop: () => {
      stopped = true;
      backoff.reset();
    },
    /** Settles when the run under way, if any, has ended. */
    idle: () => running ?? Promise.resolve()
  };
};
