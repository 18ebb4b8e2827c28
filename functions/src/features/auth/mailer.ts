import { createAuthError, SECOND_MS } from '@cuemark/domain';
import { z } from 'zod';
import { getRequiredSetting } from '../../data/common/environment';

export interface Mailer {
  /** Rejects with `email_refused` when the address is the cause. */
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

/** Of each step of the SMTP session. The app waits 20 seconds for the whole call. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** A permanent reply to `RCPT TO`. Enhanced status 5.7.x is a policy or relay refusal, which concerns the sender. */
const refusedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 552, 553, 556]),
  response: z.string().refine((response) => !/^\d{3}[ -]5\.7\./.test(response)),
});

export function createSmtpMailer(timeoutMs = SMTP_TIMEOUT_MS): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: getRequiredSetting('SMTP_URL'),
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      try {
        const from = getRequiredSetting('MAIL_FROM');
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        const { data } = refusedRecipientSchema.safeParse(error);
        throw data
          ? createAuthError('email_refused', `RCPT TO returned responseCode ${data.responseCode}`)
          : error;
      }
    },
  };
}
