/** Runs `interceptor` before each matching statement. Returns its remover. */
const interceptStatements = (
  { sqlExecutor },
  pattern: RegExp,
  interceptor: () => Promise<unknown>,
) => {
  const { execute } = sqlExecutor;
  sqlExecutor.execute = async (sql, parameters) => {
    if (pattern.test(sql)) await interceptor();
    return execute(sql, parameters);
  };
  return () => {
    sqlExecutor.execute = execute;
  };
};

/** Makes matching statements fail until the returned function is called. */
export const failStatements = (services, pattern: RegExp) =>
  interceptStatements(services, pattern, () =>
    Promise.reject(new Error(`injected failure for ${pattern}`)),
  );

/** Delays matching statements until the returned function is called. */
export const delayStatements = (services, pattern: RegExp, delayMs: number) =>
  interceptStatements(
    services,
    pattern,
    () => new Promise((resolve) => setTimeout(resolve, delayMs)),
  );
