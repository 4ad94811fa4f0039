import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

/** Below the app's request timeout of 15 s, so that the user sees the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(settings: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: settings.mailFrom });
    },
  };
}
