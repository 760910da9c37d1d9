import { error as logError } from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';

import type { Language } from '@/domain/account';
import { mail as en } from '@/locales/en/mail';
import { mail as ko } from '@/locales/ko/mail';

const smtpUrl = defineSecret('SMTP_URL');
const sender = defineString('MAIL_FROM');

/** Options for a function that sends mail. */
export const mailing = { secrets: [smtpUrl] };

type Recipient = { email: string; language: Language };

/** Sends plain text through the center's own server, and says whether that server took it. */
export const sendMail = async ({ email, language }: Recipient, letter: keyof typeof en, code = '') => {
  const { subject, text } = { en, ko }[language][letter];
  try {
    // Loaded here, since most functions never send mail and all of them share one cold start.
    const { createTransport } = await import('nodemailer');
    const server = new URL(smtpUrl.value());
    server.searchParams.set('requireTLS', 'true');
    const message = { from: sender.value(), to: email, subject, text: text.replace('{{code}}', code) };
    await createTransport(server.href).sendMail(message);
    return true;
  } catch (error) {
    // Only the code: the message may quote the address.
    logError('The mail server did not take a message.', { letter, code: (error as { code?: string }).code });
    return false;
  }
};
