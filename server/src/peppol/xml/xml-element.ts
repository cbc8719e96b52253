/** An element of a parsed document. Comments and processing instructions are not represented. */
export interface XmlElement {
  /** The local name, without a prefix. */
  readonly name: string;
  /** Empty for an element in no namespace. */
  readonly namespaceUri: string;
  /** Keyed by local name, or by `{namespaceUri}name` for an attribute in a namespace. */
  readonly attributes: ReadonlyMap<string, string>;
  /** The element's own text and CDATA, not trimmed, but without the indentation of child nodes. */
  readonly text: string;
  readonly children: readonly XmlElement[];
  readonly parent: XmlElement | undefined;
}
