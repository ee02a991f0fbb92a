// The device's SQLite is compiled without FTS5 and the math functions.
const UNSUPPORTED_FUNCTIONS =
  /\b(fts5|floor|ceil|ceiling|trunc|mod|pow|power|sqrt|exp|ln|log|log2|log10)\s*\(/i;

const isBindable = (value: unknown): boolean =>
  value === null ||
  typeof value === 'number' ||
  (typeof value === 'string' && !value.includes('\0'));

/** Throws for a statement that react-native-nitro-sqlite rejects or truncates. */
export const assertDeviceStatement = (
  sql: string,
  parameters: readonly unknown[],
): void => {
  if (/;\s*\S/.test(sql)) {
    throw new Error(`sql contains more than one statement: ${sql}`);
  }
  if (UNSUPPORTED_FUNCTIONS.test(sql)) {
    throw new Error(`sql calls a function that the device lacks: ${sql}`);
  }
  const invalidIndex = parameters.findIndex((value) => !isBindable(value));
  if (invalidIndex !== -1) {
    throw new Error(
      `parameters[${invalidIndex}] must be null, a number or a string without NUL`,
    );
  }
};
