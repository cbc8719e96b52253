export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  send(email: Email): Promise<void>;
}
