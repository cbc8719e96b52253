import type { Dependencies } from '../dependencies.js';

/** The process dependencies of a command, which tests inject. */
export interface CommandContext {
  /** Loads the configuration and connects on the first call; commands without a database never call it. */
  getDependencies(): Promise<Dependencies>;
  /** Prints one line of JSON. */
  print(value: unknown): void;
}
