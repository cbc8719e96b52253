import { selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import { hasElement, hasValue } from '../../ubl-query.js';
import { splitWords } from '../../values/text.js';
import { LINE_PATHS } from '../paths.js';
import { UNUSED_ANYWHERE, UNUSED_IN_DOCUMENT, UNUSED_IN_LINES, type UnusedElementRun } from './unused-element-table.js';

/** Each rule is reported once per document, however often the element occurs. */
export const UNUSED_ELEMENT_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    warning: {
      'UBL-CR-002': (root) => !hasElement(root, 'cbc:UBLVersionID') || hasValue(root, 'cbc:UBLVersionID', '2.1'),
      'UBL-CR-412': (root, document) =>
        document.isCreditNote || !hasElement(root, 'cac:PaymentMeans/cbc:PaymentDueDate'),
      ...createTests(UNUSED_IN_DOCUMENT, ['/']),
      ...createTests(
        UNUSED_IN_LINES,
        LINE_PATHS.map((linePath) => `/${linePath}/`),
      ),
      ...createTests(UNUSED_ANYWHERE, ['']),
    },
  },
];

function createTests(runs: readonly UnusedElementRun[], pathPrefixes: readonly string[]): Record<string, Test> {
  const tests: Record<string, Test> = {};
  for (const [firstRuleNumber, parentPath, childPaths] of runs) {
    splitWords(childPaths).forEach((childPath, index) => {
      const id = `UBL-CR-${String(firstRuleNumber + index).padStart(3, '0')}`;
      const paths = pathPrefixes.map((prefix) => prefix + (parentPath ? `${parentPath}/${childPath}` : childPath));
      tests[id] = (_root, document) => !paths.some((path) => document.hasElement(path));
    });
  }
  return tests;
}
