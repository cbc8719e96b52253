import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/adapters/mail/mail-sender.js';

export interface MockSmtpServer {
  /** The value for SMTP_URL. */
  url: string;
  /** Oldest first, one for each recipient. */
  emails: Email[];
  close(): Promise<void>;
}

/** Listens on a free loopback port and keeps every message. */
export async function startMockSmtpServer(): Promise<MockSmtpServer> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) emails.push({ to: address, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  // A client that is killed in mid-message resets its connection, which must not end the mock's process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
