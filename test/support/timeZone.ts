/** Sets the local time zone of Date. The test setup resets it to UTC. */
export const setTimeZone = (timeZone: string) => {
  (globalThis.hostEnvironment ?? process.env).TZ = timeZone;
};
