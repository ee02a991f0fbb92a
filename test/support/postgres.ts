import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

/**
 * Returns why tests that need PostgreSQL cannot run, or undefined when they
 * can. Throws instead with CI=true, where a skip would go unnoticed.
 */
export const getPostgresSkipReason = () => {
  if (process.env.DATABASE_URL) return undefined;
  if (process.env.CI === 'true') {
    throw new Error('DATABASE_URL must be set when CI=true');
  }
  return 'PostgreSQL is required, and DATABASE_URL is not set';
};

/** Runs one statement on a connection of its own and returns the rows. */
export const runQuery = async (databaseUrl: string, statement: string) => {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
};

/** Creates an empty database. The role of DATABASE_URL needs CREATEDB. */
export const createTestDatabase = async () => {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('DATABASE_URL is not set');

  const name = `withal_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => {
      await runQuery(adminUrl, `DROP DATABASE ${name}`);
    },
  };
};
