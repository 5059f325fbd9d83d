import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'tracker', password: 'mail-secret' };

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** A real SMTP server on loopback, which asks for a login and keeps what it is sent. */
export class Mailbox {
  /** Messages that `next` has not yet returned. */
  readonly unread: Mail[] = [];
  /** While set, every recipient is turned away with it. */
  refusal: { responseCode: number; message: string } | null = null;
  /** The name that the sender gave in EHLO, for each recipient. */
  readonly greetings: string[] = [];

  private readonly smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      username === LOGIN.username && password === LOGIN.password
        ? done(null, { user: username })
        : done(new Error('Wrong login')),
    onRcptTo: ({ address }, { hostNameAppearsAs }, done) => {
      this.greetings.push(hostNameAppearsAs);
      done(
        this.refusal &&
          Object.assign(new Error(), this.refusal, { message: `${this.refusal.message} <${address}>` }),
      );
    },
    onData: async (stream, { envelope }, done) => {
      const { subject = '', text = '' } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) this.unread.push({ to: address, subject, text });
      done();
    },
  });

  static async start(): Promise<Mailbox> {
    const mailbox = new Mailbox();
    // A server that a test kills drops its connection, which is reported as an error.
    mailbox.smtp.on('error', () => {});
    await once(mailbox.smtp.listen(0, '127.0.0.1'), 'listening');
    return mailbox;
  }

  /** Turns mail on for a server: `startStack(mailbox.env)`. */
  get env() {
    const { port } = this.smtp.server.address() as AddressInfo;
    return {
      SMTP_URL: `smtp://${LOGIN.username}:${LOGIN.password}@127.0.0.1:${port}`,
      MAIL_FROM: 'Check-in <no-reply@example.com>',
    };
  }

  /** Waits for the oldest unread message to an address. */
  async next(to: string): Promise<Mail> {
    const position = () => this.unread.findIndex((mail) => mail.to === to);
    await expect.poll(position, { message: `a message to ${to}` }).not.toBe(-1);
    return this.unread.splice(position(), 1)[0];
  }

  nextCode = async (to: string) => (await this.next(to)).text.match(/\b\d{6}\b/)![0];
  nextLink = async (to: string) => (await this.next(to)).text.match(/https?:\S+/)![0];

  close = () => new Promise<void>((resolve) => this.smtp.close(resolve));
}
