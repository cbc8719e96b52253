const PRINTED_VIOLATION_COUNT = 5;

/** The violations of each check, by the rule that it states. */
export type CheckResults = Record<string, string[]>;

/** Returns whether every check passed. */
export function printCheckResults(results: CheckResults): boolean {
  for (const [rule, violations] of Object.entries(results)) {
    console.log(violations.length === 0 ? `PASS ${rule}` : `FAIL ${rule} (${violations.length} violations)`);
    for (const violation of violations.slice(0, PRINTED_VIOLATION_COUNT)) console.log(`       ${violation}`);
  }
  return Object.values(results).every((violations) => violations.length === 0);
}
