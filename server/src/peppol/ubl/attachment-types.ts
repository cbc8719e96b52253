import { extname } from 'node:path/posix';

interface AttachmentType {
  mimeType: string;
  /** The first one is added to a file name that has none of them. */
  extensions: [string, ...string[]];
}

/** The types that Peppol allows, and other document formats that suppliers attach nevertheless. */
const ATTACHMENT_TYPES: AttachmentType[] = [
  { mimeType: 'application/pdf', extensions: ['.pdf'] },
  { mimeType: 'image/png', extensions: ['.png'] },
  { mimeType: 'image/jpeg', extensions: ['.jpg', '.jpeg'] },
  { mimeType: 'text/csv', extensions: ['.csv'] },
  { mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', extensions: ['.xlsx'] },
  { mimeType: 'application/vnd.oasis.opendocument.spreadsheet', extensions: ['.ods'] },
  { mimeType: 'application/xml', extensions: ['.xml', '.isdoc'] },
  { mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document', extensions: ['.docx'] },
  { mimeType: 'application/zip', extensions: ['.zip'] },
  { mimeType: 'text/plain', extensions: ['.txt'] },
];

/** Any other file gets this type, so that no phone or computer runs it as a program or a web page. */
const UNKNOWN_TYPE: AttachmentType = { mimeType: 'application/octet-stream', extensions: ['.bin'] };

/** Returns the type that `declaredMimeType` names, or else the one that the extension of `fileName` implies. */
export function getAttachmentType(declaredMimeType: string, fileName: string): AttachmentType {
  const mimeType = declaredMimeType.trim().toLowerCase();
  const extension = extname(fileName).toLowerCase();
  return (
    ATTACHMENT_TYPES.find((type) => type.mimeType === mimeType) ??
    ATTACHMENT_TYPES.find((type) => type.extensions.includes(extension)) ??
    UNKNOWN_TYPE
  );
}
