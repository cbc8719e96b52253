import { extname } from 'node:path/posix';
import { createFileNameAllocator, toSafeBaseName } from '../file-names.js';
import { UBL_NAMESPACES } from '../xml/ubl-namespaces.js';
import type { XmlElement } from '../xml/xml-element.js';
import { getAttachmentType } from './attachment-types.js';
import type { Attachment } from './document-fields.js';
import { parseText } from './parse-values.js';
import { MAX_LIST_LENGTH } from './read-values.js';

const MAX_DECLARED_NAME_LENGTH = 1_000;
/** PDF viewers look for the header within this distance from the start. */
const PDF_HEADER_SEARCH_BYTES = 1_024;

/** Returns every embedded file in document order, damaged ones included. */
export function readAttachments(root: XmlElement): Attachment[] {
  const allocateFileName = createFileNameAllocator();
  const elements: XmlElement[] = [];
  collectBinaryObjects(root, elements);

  return elements.slice(0, MAX_LIST_LENGTH).map(({ attributes, text }, index) => {
    const declaredName = parseText(attributes.get('filename'), MAX_DECLARED_NAME_LENGTH) ?? '';
    const { mimeType, extensions } = getAttachmentType(attributes.get('mimeCode') ?? '', declaredName);
    const content = Buffer.from(text, 'base64');
    return {
      index,
      fileName: allocateFileName(toSafeFileName(declaredName, extensions, index)),
      mimeType,
      sizeBytes: content.length,
      isDamaged: content.length === 0 || !isBase64(text) || (mimeType === 'application/pdf' && !isCompletePdf(content)),
      content,
    };
  });
}

function collectBinaryObjects(element: XmlElement, matches: XmlElement[]): void {
  if (element.name === 'EmbeddedDocumentBinaryObject' && element.namespaceUri === UBL_NAMESPACES.cbc) {
    matches.push(element);
  }
  for (const child of element.children) collectBinaryObjects(child, matches);
}

function toSafeFileName(declaredName: string, extensions: [string, ...string[]], index: number): string {
  const declaredExtension = extname(declaredName).toLowerCase();
  const hasExtension = extensions.includes(declaredExtension);
  const baseName = hasExtension ? declaredName.slice(0, -declaredExtension.length) : declaredName;
  return toSafeBaseName(baseName, `priloha-${index + 1}`) + (hasExtension ? declaredExtension : extensions[0]);
}

/** Buffer.from skips foreign characters and stops at padding, in both cases without an error. */
function isBase64(text: string): boolean {
  return !/[^A-Za-z0-9+/=\s]|=\s*[^=\s]/.test(text);
}

function isCompletePdf(content: Buffer): boolean {
  return content.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-') && content.lastIndexOf('%%EOF') !== -1;
}
