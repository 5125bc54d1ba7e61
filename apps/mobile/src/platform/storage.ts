export interface KeyValueStore {
  /** Keys consist of letters, digits, `.`, `-` and `_`. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqlValue = string | number | null;

/**
 * One SQLite connection. Calls are synchronous, so the UI and the location task cannot interleave their statements
 * and a write is durable when the call returns.
 */
export interface LocalDatabase {
  /** Runs one or more statements that have no parameters. */
  execute: (sql: string) => void;
  /** Runs one statement with `?` parameters and returns its rows, which the caller validates. */
  query: (sql: string, parameters?: SqlValue[]) => unknown[];
}
