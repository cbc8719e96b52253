import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../../infrastructure/config/setting-schemas.js';
import type { MailSender } from './mail-sender.js';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopbackUrl(smtpUrl),
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ from, ...email });
    },
  };
}
