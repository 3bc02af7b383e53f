import { phoneSchema } from '@avdar/domain';
import type { SmsSender } from '@avdar/server';

const MAX_MESSAGE_COUNT = 1000;

export interface SmsMessage {
  phone: string;
  text: string;
}

/** An SmsSender that keeps its messages instead of sending them. */
export class SmsInbox implements SmsSender {
  isUnavailable = false;
  private messages: SmsMessage[] = [];

  async send(phone: string, text: string): Promise<void> {
    if (this.isUnavailable) throw new Error('SmsInbox.isUnavailable is set');
    this.messages = [{ phone, text }, ...this.messages].slice(
      0,
      MAX_MESSAGE_COUNT,
    );
  }

  /** Newest first. `phone` is in E.164 form. */
  listMessages(phone?: string): SmsMessage[] {
    return this.messages.filter(message => !phone || message.phone === phone);
  }

  getLatestCode(phone: string): string {
    const code = this.listMessages(phoneSchema.parse(phone))[0]?.text.match(
      /\d{6}/,
    )?.[0];
    if (!code) throw new Error(`no code was sent to ${phone}`);
    return code;
  }
}
