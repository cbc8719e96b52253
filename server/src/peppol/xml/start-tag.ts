import { internString } from './intern-string.js';
import { unescapeText } from './unescape-text.js';
import { splitQualifiedName } from './xml-path.js';

/** The namespace declarations of one element. */
export interface NamespaceScope {
  readonly parent?: NamespaceScope;
  /** The key of the default namespace is ''. */
  readonly urisByPrefix: ReadonlyMap<string, string>;
  /** A document repeats a few dozen tags, so each is parsed once per scope. */
  readonly startTagsByText: Map<string, StartTag>;
}

interface StartTag {
  readonly name: string;
  readonly namespaceUri: string;
  readonly attributes: ReadonlyMap<string, string>;
  /** The scope of the element's content. */
  readonly scope: NamespaceScope;
}

const ATTRIBUTE_PATTERN = / ([^ =]+)="([^"]*)"/g;
const DECLARATION_PATTERN = /^xmlns(?::|$)/;

export function createRootScope(): NamespaceScope {
  return { urisByPrefix: new Map([['xml', 'http://www.w3.org/XML/1998/namespace']]), startTagsByText: new Map() };
}

/** `tagText` is a start tag as libxml2 writes it, without the angle brackets and the slash of an empty element. */
export function getStartTag(tagText: string, scope: NamespaceScope): StartTag {
  let startTag = scope.startTagsByText.get(tagText);
  if (!startTag) {
    startTag = parseStartTag(tagText, scope);
    scope.startTagsByText.set(tagText, startTag);
  }
  return startTag;
}

function parseStartTag(tagText: string, parentScope: NamespaceScope): StartTag {
  const urisByPrefix = new Map<string, string>();
  const valuesByQualifiedName = new Map<string, string>();
  for (const [, qualifiedName = '', value = ''] of tagText.matchAll(ATTRIBUTE_PATTERN)) {
    if (!DECLARATION_PATTERN.test(qualifiedName)) valuesByQualifiedName.set(qualifiedName, unescapeText(value));
    else urisByPrefix.set(qualifiedName.slice('xmlns:'.length), internString(unescapeText(value)));
  }
  const scope = urisByPrefix.size > 0 ? { parent: parentScope, urisByPrefix, startTagsByText: new Map() } : parentScope;

  const attributes = new Map<string, string>();
  for (const [qualifiedName, value] of valuesByQualifiedName) {
    const { prefix, name } = splitQualifiedName(qualifiedName);
    attributes.set(prefix ? `{${resolvePrefix(prefix, scope)}}${name}` : name, value);
  }
  const { prefix, name } = splitQualifiedName(tagText.split(' ', 1)[0] ?? '');
  return { name: internString(name), namespaceUri: resolvePrefix(prefix, scope), attributes, scope };
}

function resolvePrefix(prefix: string, scope: NamespaceScope | undefined): string {
  return scope ? (scope.urisByPrefix.get(prefix) ?? resolvePrefix(prefix, scope.parent)) : '';
}
