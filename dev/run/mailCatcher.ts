import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { HOST, ports } from '../project';

const MAILBOX = join(__dirname, '../.mail.jsonl');

type CaughtMail = { to: string; subject: string; text: string; encrypted: boolean };

export const clearMailbox = () => writeFileSync(MAILBOX, '');

/** A real SMTP server that delivers nowhere. It prints each mail and keeps it for the tests. */
export const startMailCatcher = () => {
  clearMailbox();
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    onData: (stream, { envelope, secure }, done) =>
      void simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail: CaughtMail = { to: envelope.rcptTo[0]?.address ?? '', subject, text, encrypted: secure };
        appendFileSync(MAILBOX, `${JSON.stringify(mail)}\n`);
        console.log(`Mail to ${mail.to}: ${subject}. ${text.replace(/\s+/g, ' ')}`);
        done();
      }, done)
  });
  return server.listen(ports.mail, HOST);
};

export const mailTo = (address: string) =>
  readFileSync(MAILBOX, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line) as CaughtMail)
    .filter(({ to }) => to === address);
