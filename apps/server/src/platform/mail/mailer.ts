import { Inject, Injectable } from '@nestjs/common';
import { once } from 'es-toolkit';
import { Deliveries, Undeliverable, type Parcel } from '../deliveries/deliveries';
import { SETTINGS, type Settings } from '../settings';
import { smtpOptions } from './smtp-options';
import { renderLetter, type Letter } from './template';

export interface Mail extends Parcel, Omit<Letter, 'link'> {
  to: string;
  /** The heading by default. */
  subject?: string;
  /** A button that opens a screen of the app. It is left out unless DEFRAY_PUBLIC_URL is set. */
  action?: { label: string; path: string };
}

@Injectable()
export class Mailer {
  private readonly queue;

  // Loaded by the first mail, so that a server without any starts no slower.
  private readonly transport = once(async () => {
    const { createTransport } = await import('nodemailer');
    return createTransport(smtpOptions(this.settings.SMTP_URL ?? ''));
  });

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    deliveries: Deliveries,
  ) {
    if (settings.SMTP_URL) this.queue = deliveries.open('email', (mail: Mail) => this.transmit(mail));
  }

  get isSetUp(): boolean {
    return Boolean(this.queue);
  }

  /** Joins the open transaction, and sends after its commit. Without SMTP_URL it does nothing. */
  async send(...mails: Mail[]): Promise<void> {
    await this.queue?.(mails);
  }

  private async transmit({ to, subject, action, ...letter }: Mail) {
    const { DEFRAY_PUBLIC_URL: origin, DEFRAY_MAIL_FROM: from } = this.settings;
    const link = origin && action ? { label: action.label, url: `${origin}/app${action.path}` } : undefined;
    const transport = await this.transport();
    await transport
      .sendMail({
        from: from ?? { name: 'Defray', address: `defray@${origin ? new URL(origin).hostname : 'localhost'}` },
        to: { name: '', address: to },
        subject: subject ?? letter.heading,
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...renderLetter({ ...letter, link }),
      })
      .catch((error: Error & { responseCode?: number }) => {
        throw (error.responseCode ?? 0) >= 500 ? new Undeliverable(error.message) : error;
      });
  }
}
