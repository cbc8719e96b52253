import { afterAll, expect, it } from 'vitest';
import { startMockSmtpServer } from '../../../dev/mock-smtp-server.js';
import { renderEmail } from './render-email.js';
import { createSmtpMailSender } from './smtp-mail-sender.js';

const smtp = await startMockSmtpServer();
const sender = createSmtpMailSender(smtp.url, 'Prijato <noreply@prijato.example>');
const content = { subject: 'Váš kód', heading: 'Prihlásenie', paragraphs: ['Platí 10 minút.'], code: '012345' };

afterAll(smtp.close);

it('delivers a text part and an HTML part with Slovak characters', async () => {
  await sender.send(renderEmail('jana@example.com', 'sk', content));

  expect(smtp.emails.at(-1)).toEqual({
    to: 'jana@example.com',
    subject: 'Váš kód',
    text: expect.stringContaining('Platí 10 minút.\n\n012345'),
    html: expect.stringContaining('>012345</p>'),
  });
});

it('keeps a line break in the subject from starting a header', async () => {
  await sender.send(renderEmail('jana@example.com', 'sk', { ...content, subject: 'Firma\r\nBcc: other@example.com' }));

  expect(smtp.emails.at(-1)).toMatchObject({ to: 'jana@example.com', subject: 'Firma Bcc: other@example.com' });
});

it('escapes markup in every value of the HTML part', () => {
  const markup = '<img src="x">';
  const values = { subject: markup, heading: markup, paragraphs: [markup], code: markup, footnote: markup };

  expect(renderEmail('jana@example.com', 'en', values).html).not.toContain('<img');
});
