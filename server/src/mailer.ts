import { createTransport } from 'nodemailer';

import type { Config } from './config';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

/** Returns null when the operator has configured no SMTP server. */
export function createMailer(config: Config): Mailer | null {
  if (!config.SMTP_URL) {
    return null;
  }
  return createTransport(config.SMTP_URL, { from: `Studshelf <${config.SUPPORT_EMAIL}>` });
}
