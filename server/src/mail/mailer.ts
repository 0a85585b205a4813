import {createTransport} from 'nodemailer';

import type {Config} from '../config';
import {SECOND_MS} from '../time';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Sign-in codes and the SMTP password must not cross a network in plain text.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        ...mail,
        from: mailFrom,
        headers: {'Auto-Submitted': 'auto-generated'},
      });
    },
  };
}
