import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { Deliveries, type Parcel } from '../deliveries/deliveries';
import { loadFactory } from '../load-factory';
import { SETTINGS, type Settings } from '../settings';
import { kannelGateway } from './kannel';
import type { SmsGateway } from './sms-gateway';

export interface Sms extends Parcel {
  to: string;
  text: string;
}

@Injectable()
export class SmsSender implements OnModuleInit {
  private queue?: (messages: Sms[]) => Promise<void>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly deliveries: Deliveries,
  ) {}

  async onModuleInit() {
    const { DEFRAY_SMS_URL: url, DEFRAY_SMS_MODULE: module } = this.settings;
    const gateway = url ? kannelGateway(url) : module && (await loadFactory<SmsGateway>('DEFRAY_SMS_MODULE', module));
    if (gateway) this.queue = this.deliveries.open('sms', async ({ to, text }: Sms) => gateway.send(to, text));
  }

  get isSetUp(): boolean {
    return Boolean(this.queue);
  }

  /** Joins the open transaction, and sends after its commit. Without a gateway it does nothing. */
  async send(...messages: Sms[]): Promise<void> {
    await this.queue?.(messages);
  }
}
