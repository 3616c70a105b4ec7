import { SECOND_MS } from '@hearthbeam/contract';
import { createTransport, type NodemailerError, type SMTPTransportOptions } from 'nodemailer';
import type { ServerContext } from '../context';
import { isLoopbackHost } from '../operations/ip-addresses';
import type { Settings } from '../settings';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface Mailer {
  /** Sends plain text, so that users' names cannot become markup. Rejects if a retry may succeed. */
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

/** Requires TLS, except on loopback, where a relay seldom has a certificate that verifies. */
export function getSmtpTlsOptions({
  SMTP_URL,
  SMTP_ALLOW_PLAINTEXT,
}: Settings): Pick<SMTPTransportOptions, 'ignoreTLS' | 'requireTLS'> {
  return isLoopbackHost(new URL(SMTP_URL).hostname)
    ? { ignoreTLS: true }
    : { requireTLS: !SMTP_ALLOW_PLAINTEXT };
}

export function createMailer({ settings, log }: ServerContext): Mailer {
  const transport = createTransport(
    {
      url: settings.SMTP_URL,
      ...getSmtpTlsOptions(settings),
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: settings.MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  return {
    async sendMail(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        const { command, responseCode = 0 } = error as NodemailerError;
        const isRecipientRefused = command === 'RCPT TO' && responseCode >= 500;
        if (!isRecipientRefused) throw error;
        log.warn({ responseCode }, 'SMTP server permanently refused a recipient');
      }
    },
  };
}
