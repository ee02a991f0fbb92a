const STORAGE_SERVICES = [
  'authenticator',
  'fileStore',
  'flagStore',
  'photoPicker',
  'secureStore',
  'sqlExecutor',
];

/**
 * Runs operation while its storage call number callIndex rejects. With isCrash
 * every later call rejects too, as if the process had been killed there.
 * isReached is false when operation made too few calls to meet the failure.
 */
export const runWithFailure = async (
  services,
  { callIndex, isCrash }: { callIndex: number; isCrash: boolean },
  operation: () => Promise<unknown>,
) => {
  let callCount = 0;
  const methods = STORAGE_SERVICES.flatMap((serviceName) =>
    Object.entries(services[serviceName])
      .filter(([, method]) => method?.constructor.name === 'AsyncFunction')
      .map(([name, method]) => ({
        service: services[serviceName],
        name,
        method,
      })),
  );
  for (const { service, name, method } of methods) {
    service[name] = async (...parameters) => {
      const isFailing = isCrash
        ? callCount >= callIndex
        : callCount === callIndex;
      callCount += 1;
      if (isFailing) throw new Error(`injected failure in ${name}`);
      return method(...parameters);
    };
  }

  const [{ status }] = await Promise.allSettled([operation()]);

  for (const { service, name, method } of methods) service[name] = method;
  if (isCrash) await services.sqlExecutor.close();
  return {
    isReached: callCount > callIndex,
    isResolved: status === 'fulfilled',
  };
};

/** Repeats runAttempt with the next callIndex while it reaches its failure. */
export const collectFailureOutcomes = async <
  Outcome extends { isReached: boolean },
>(
  runAttempt: (callIndex: number) => Promise<Outcome>,
) => {
  const outcomes: Outcome[] = [];
  for (;;) {
    const outcome = await runAttempt(outcomes.length);
    if (!outcome.isReached) break;
    outcomes.push(outcome);
  }
  if (outcomes.length === 0) throw new Error('runAttempt made no storage call');
  return outcomes;
};
