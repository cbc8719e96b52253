import type { RuleGroup } from './rule.js';

/** The rules of one release. */
export interface RuleSet {
  readonly groups: readonly RuleGroup[];
  /** See `UblDocument.usesFirstVatIdentifier`. */
  readonly usesFirstVatIdentifier: boolean;
}

interface RuleChanges {
  /** New rules. Each replaces an earlier rule with the same ID. */
  readonly groups: readonly RuleGroup[];
  readonly removedIds: readonly string[];
  /** Maps an earlier rule's ID to its current one. */
  readonly renameId: (id: string) => string;
}

export function listRuleIds(groups: readonly RuleGroup[]): string[] {
  return groups.flatMap(({ fatal, warning }) => Object.keys({ ...fatal, ...warning }));
}

export function applyRuleChanges(earlierGroups: readonly RuleGroup[], changes: RuleChanges): RuleGroup[] {
  const obsoleteIds = new Set([...changes.removedIds, ...listRuleIds(changes.groups)]);

  function updateTests(tests: RuleGroup['fatal'] = {}): RuleGroup['fatal'] {
    const keptEntries = Object.entries(tests).filter(([id]) => !obsoleteIds.has(id));
    return Object.fromEntries(keptEntries.map(([id, test]) => [changes.renameId(id), test]));
  }

  const keptGroups = earlierGroups
    .map((group) => ({ ...group, fatal: updateTests(group.fatal), warning: updateTests(group.warning) }))
    .filter((group) => listRuleIds([group]).length > 0);
  return [...keptGroups, ...changes.groups];
}
