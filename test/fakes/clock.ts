export const DEFAULT_TEST_TIME = Date.parse('2027-01-08T15:00:00Z');

/** A clock that moves only when the test moves it. */
export const createFakeClock = () => {
  let time = DEFAULT_TEST_TIME;
  return {
    getTime: () => time,
    /** Accepts epoch milliseconds or an ISO string. */
    setTime: (value: number | string) => {
      time = new Date(value).getTime();
    },
    advanceTime: (durationMs: number) => {
      time += durationMs;
    },
  };
};
