import { createHash, type Hash } from 'node:crypto';
import type { XmlElement } from '../xml/xml-element.js';

/** Returns a SHA-256 of the tree that ignores the envelope, encoding, prefixes, comments and indentation. */
export function computeContentSha256(root: XmlElement): string {
  const hash = createHash('sha256');
  updateHash(hash, root);
  return hash.digest('hex');
}

// NUL cannot occur in XML, so it separates the values unambiguously. The format is stored: do not change it.
function updateHash(hash: Hash, { namespaceUri, name, attributes, text, children }: XmlElement): void {
  const attributeText = attributes.size === 0 ? '' : JSON.stringify([...attributes].sort());
  hash.update(`${namespaceUri}\0${name}\0${attributeText}\0${children.length}\0${text.trim()}\0`);
  for (const child of children) updateHash(hash, child);
}
