import type { Dependencies } from '../dependencies.js';

/** What a command uses from its process, so that tests can hand in their own. */
export interface CommandContext {
  /** Loads the configuration and connects on the first call; commands without a database never call it. */
  getDependencies(): Promise<Dependencies>;
  /** Prints one line of JSON. */
  print(value: unknown): void;
}
