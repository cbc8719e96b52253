export type XmlErrorReason = 'malformed' | 'dtd_not_allowed' | 'too_deep' | 'too_many_elements';

/** The input is not well-formed XML, or exceeds a limit on its shape. Callers branch on `reason`. */
export class XmlError extends Error {
  override readonly name = 'XmlError';
  readonly reason: XmlErrorReason;

  constructor(reason: XmlErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
