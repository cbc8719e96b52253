import escapeHtml from 'escape-html';
import { z } from 'zod';
import { EMAIL_FOOTER_TEXTS } from '../../locales/emails/footer.js';
import type { Language } from '../../locales/language.js';
import type { Email } from './mail-sender.js';

/** Every value is plain text. */
export const emailContentSchema = z.object({
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** Shown large, below the paragraphs. */
  code: z.string().optional(),
  footnote: z.string().optional(),
});

export type EmailContent = z.infer<typeof emailContentSchema>;

// Mail clients drop style sheets and most layout properties, hence inline styles and a table.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#f8fafc',
  table:
    "max-width:480px;margin:0 auto;table-layout:fixed;overflow-wrap:break-word;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif",
  brand: 'padding:0 4px 16px;font-size:22px;font-weight:700;color:#b3580c',
  card: 'padding:28px 24px;background:#ffffff;border:1px solid #e2e8f0;border-radius:16px',
  heading: 'margin:0;font-size:22px;line-height:28px;color:#0f172a',
  paragraph: 'margin:12px 0 0;font-size:16px;line-height:24px;color:#475569',
  code: 'margin:20px 0 0;padding:18px 8px;background:#fef3e8;border-radius:12px;text-align:center;font:700 30px/36px Menlo,Consolas,monospace;letter-spacing:6px;color:#8f4509',
  footnote: 'margin:20px 0 0;font-size:14px;line-height:20px;color:#64748b',
  footer: 'padding:16px 4px 0;font-size:13px;line-height:18px;color:#64748b',
};

function renderElement(tagName: string, style: string, text: string | undefined): string {
  return text === undefined ? '' : `<${tagName} style="${style}">${escapeHtml(text)}</${tagName}>`;
}

function renderHtml({ subject, heading, paragraphs, code, footnote }: EmailContent, language: Language): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.table}">
<tr>${renderElement('td', STYLES.brand, 'Prijato')}</tr>
<tr><td style="${STYLES.card}">
${renderElement('h1', STYLES.heading, heading)}
${paragraphs.map((paragraph) => renderElement('p', STYLES.paragraph, paragraph)).join('\n')}
${renderElement('p', STYLES.code, code)}
${renderElement('p', STYLES.footnote, footnote)}
</td></tr>
<tr>${renderElement('td', STYLES.footer, EMAIL_FOOTER_TEXTS[language])}</tr>
</table>
</body>
</html>`;
}

export function renderEmail(to: string, language: Language, content: EmailContent): Email {
  const { subject, heading, paragraphs, code, footnote } = content;
  const text = [heading, ...paragraphs, code, footnote, EMAIL_FOOTER_TEXTS[language]].filter(Boolean).join('\n\n');
  return { to, subject, text, html: renderHtml(content, language) };
}
