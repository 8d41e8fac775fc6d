import { randomBytes } from "node:crypto";

import { Client, type QueryResultRow } from "pg";

interface TemporaryDatabase {
  readonly url: string;
  runQuery(text: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

async function runQuery(url: string, text: string, values?: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error(
      "DATABASE_URL is not set. Set it to a PostgreSQL address whose role may create databases, " +
        "such as postgres://user:password@127.0.0.1:5432/filbert.",
    );
  }
  const name = `filbert_test_${randomBytes(6).toString("hex")}`;
  await runQuery(serverUrl, `create database ${name}`).catch((cause: unknown) => {
    const advice = "Check that PostgreSQL is running and that the role has CREATEDB.";
    throw new Error(`Cannot create a database at DATABASE_URL. ${advice}`, { cause });
  });
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    async drop() {
      await runQuery(serverUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
