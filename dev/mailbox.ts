import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from './mail-message';

const DEFAULT_TIMEOUT_MS = 20_000;

/** An SMTP server on loopback that keeps what it receives and delivers nothing. */
export class Mailbox extends EventEmitter<{ message: [MailMessage] }> {
  /** One entry per recipient, oldest first. */
  readonly messages: MailMessage[] = [];

  private readonly consumed = new WeakSet<MailMessage>();
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(mail => {
        const text = mail.text ?? '';
        for (const { address } of session.envelope.rcptTo) {
          const message = {
            to: address.toLowerCase(),
            from: mail.from?.text ?? '',
            subject: mail.subject ?? '',
            text,
            html: mail.html || '',
            code: /\b\d{6}\b/.exec(text)?.[0],
            receivedAt: new Date().toISOString(),
          };
          this.messages.push(message);
          this.emit('message', message);
        }
        callback();
      }, callback);
    },
  });

  get port(): number {
    return (this.smtp.server.address() as AddressInfo).port;
  }

  async listen(port: number): Promise<void> {
    this.setMaxListeners(0);
    // SMTPServer also emits its clients' socket errors, which must not end the process.
    this.smtp.on('error', () => undefined);
    await once(this.smtp.listen(port, '127.0.0.1'), 'listening');
  }

  /** Returns the oldest message for `to` that no earlier call has returned. */
  async waitForMessage(to: string, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<MailMessage> {
    const address = to.trim().toLowerCase();
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const message = this.messages.find(each => each.to === address && !this.consumed.has(each));
      if (message) {
        this.consumed.add(message);
        return message;
      }
      await once(this, 'message', { signal }).catch(() => {
        throw new Error(`No mail for ${address} arrived within ${timeoutMs} ms`);
      });
    }
  }

  close(): Promise<void> {
    return new Promise(resolve => this.smtp.close(resolve));
  }
}

/** Starts a mailbox on `port`; 0 picks a free one. */
export async function startMailbox({ port }: { port: number }): Promise<Mailbox> {
  const mailbox = new Mailbox();
  await mailbox.listen(port);
  return mailbox;
}
