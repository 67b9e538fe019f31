import { channelsByTopic, say, type Preferences } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { toMerged } from 'es-toolkit';
import sql from 'sql-template-tag';
import { UserEntity } from '../accounts/user.entity';
import { MINUTE_MS } from '../platform/clock';
import { Codes, type CodePurpose } from '../platform/codes';
import { Database } from '../platform/database/database';
import { Attempts } from '../platform/http/attempts';
import type { Call } from '../platform/http/call';
import { Mailer } from '../platform/mail/mailer';
import { refuse } from '../platform/refused';
import { SmsSender } from '../platform/sms/sms-sender';

const MOST_DEVICES = 10;
const CODE_MINUTES = 10;
const PHONE_CODE: CodePurpose = { name: 'phone', lifeMs: CODE_MINUTES * MINUTE_MS };
const CODE_TEXT = {
  en: '{{code}} is your Defray code. It works for {{minutes}} minutes.',
  zh: '【Defray】验证码 {{code}}，{{minutes}} 分钟内有效。',
};

async function internationalNumber(typed: string, region = '') {
  const { isSupportedCountry, parsePhoneNumberFromString } = await import('libphonenumber-js/mobile');
  const plain = typed.normalize('NFKC').replace(/^00/, '+');
  const number = parsePhoneNumberFromString(plain, isSupportedCountry(region) ? region : undefined);
  return number?.isValid() ? number.number : refuse('phone_invalid', { field: 'phone' });
}

/** How a user is reached, in all of their companies. */
@Injectable()
export class PreferencesService {
  constructor(
    private readonly attempts: Attempts,
    private readonly db: Database,
    private readonly codes: Codes,
    private readonly mailer: Mailer,
    private readonly sms: SmsSender,
  ) {}

  async of(id: string): Promise<Preferences> {
    const { language, phone, pushTokens, topics } = await this.db.manager.findOneByOrFail(UserEntity, { id });
    const available = { email: this.mailer.isSetUp, sms: this.sms.isSetUp };
    return { language, phone, pushTokens, topics: channelsByTopic(topics), available };
  }

  update(id: string, { language, topics = {} }: Call<'updatePreferences'>['body']): Promise<unknown> {
    return this.db.transaction(async () => {
      const user = await this.db.manager.findOneOrFail(UserEntity, {
        where: { id },
        lock: { mode: 'for_no_key_update' },
      });
      return this.db.manager.update(UserEntity, { id }, { language, topics: toMerged(user.topics, topics) });
    });
  }

  async sendPhoneCode(userId: string, address: string, typed: string, region?: string): Promise<string> {
    if (!this.sms.isSetUp) refuse('sms_not_set_up');
    const to = await internationalNumber(typed, region);
    // Anyone can sign up and each SMS costs money, so new accounts must not bring new allowances without end.
    await this.attempts.count({ [`SMS code from ${address}`]: 50, [`SMS code to ${to}`]: 5 });
    const { language } = await this.of(userId);
    await this.db.transaction(async () => {
      const code = await this.codes.issue(PHONE_CODE, userId, to);
      const text = say(language, CODE_TEXT, { code, minutes: CODE_MINUTES });
      await this.sms.send({ to, text, userId, lifeMs: PHONE_CODE.lifeMs });
    });
    return to;
  }

  async verifyPhone(id: string, code: string): Promise<void> {
    await this.db.manager.update(UserEntity, { id }, { phone: await this.codes.redeem(PHONE_CODE, id, code) });
  }

  async removePhone(id: string): Promise<void> {
    await this.db.manager.update(UserEntity, { id }, { phone: null });
  }

  async addPushToken(id: string, token: string): Promise<void> {
    await this.db.rows(sql`
      UPDATE users SET push_tokens = (${token}::text || array_remove(push_tokens, ${token}))[1:${MOST_DEVICES}]
      WHERE id = ${id}`);
  }
}
