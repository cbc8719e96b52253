import { once } from 'es-toolkit/function';
import { z } from 'zod';

/**
 * Validates a response and drops the fields that `schema` does not name. The type provider's own serializer encodes
 * instead of parsing, which zod cannot compile, and is far slower. Response schemas therefore use no codecs.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  const getCompiledSchema = once(() => z.compile(schema));
  return (response) => JSON.stringify(getCompiledSchema().parse(response));
}
