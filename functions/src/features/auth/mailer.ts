import { getRequiredSetting } from '../../data/common/environment';

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export const smtpMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    const { createTransport } = await import('nodemailer');
    await createTransport(getRequiredSetting('SMTP_URL')).sendMail({
      from: getRequiredSetting('MAIL_FROM'),
      to: { name: '', address: to },
      subject,
      text,
    });
  },
};
