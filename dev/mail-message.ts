export interface MailMessage {
  /** The envelope recipient, in lower case. */
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The first six-digit number in the text, which is the code in a sign-in mail. */
  code: string | undefined;
  receivedAt: string;
}
