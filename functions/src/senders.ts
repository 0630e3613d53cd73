import {createTransport} from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface EmailSender {
  sendEmail(message: {to: string; subject: string; text: string}): Promise<void>;
}

export interface SmsSender {
  /** `to` is in E.164 format. Rejects if the message was not accepted for delivery. */
  sendSms(message: {to: string; text: string}): Promise<void>;
}

export interface SmtpSettings {
  /** Such as `smtps://user:password@host:465`. */
  url: string;
  from: string;
}

/** `getSettings` is called for each message, since secrets are readable only during a request. */
export function createSmtpSender(getSettings: () => SmtpSettings): EmailSender {
  return {
    async sendEmail(message) {
      const {url, from} = getSettings();
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({from, ...message});
    },
  };
}
