import { describe, expect, it } from 'vitest';
import { extractPayload } from './extract-payload.js';

function extractText(payload) {
  return Buffer.from(extractPayload(Buffer.from(JSON.stringify({ payload }))).xml).toString();
}

describe('extractPayload', () => {
  it.each([
    '<?xml version="1.0" encoding="utf-8"?>\r\n<a>ľ</a>\n',
    '\uFEFF<?xml version="1.0" encoding="UTF-8"?><a/>',
    '<?xml version="1.0"?><a encoding="base64"/>',
    '',
  ])('keeps %j unchanged', (payload) => {
    expect(extractText(payload)).toBe(payload);
  });

  it('corrects a declaration that names another encoding', () => {
    const payload = "<?xml version='1.0' encoding='windows-1250' standalone='yes'?><a>ľ</a>";

    expect(extractText(payload)).toBe("<?xml version='1.0' encoding='UTF-8' standalone='yes'?><a>ľ</a>");
  });

  it.each(['<html>', 'null', '{}', '{"payload":1}'])('rejects the response %j', (response) => {
    expect(() => extractPayload(Buffer.from(response))).toThrow(
      expect.objectContaining({ reason: 'invalid_response' }),
    );
  });

  it('rejects a payload of over 50 MB', () => {
    expect(() => extractText('a'.repeat(50 * 1024 * 1024 + 1))).toThrow(
      expect.objectContaining({ reason: 'too_large' }),
    );
  });
});
