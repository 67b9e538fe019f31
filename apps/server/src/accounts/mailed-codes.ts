import { MAIL_CODE_LENGTH, MAIL_CODE_MINUTES, say } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '../platform/clock';
import { Codes, type CodePurpose } from '../platform/codes';
import { Database } from '../platform/database/database';
import { Attempts } from '../platform/http/attempts';
import { Mailer } from '../platform/mail/mailer';
import { refuse } from '../platform/refused';
import { UserEntity } from './user.entity';

const HEADINGS = {
  reset: { en: 'Reset your Defray password', zh: '重置 Defray 密码' },
  verification: { en: 'Confirm your email address', zh: '验证你的邮箱' },
};
const INSTRUCTION = {
  en: 'Enter this code in Defray. It works once, within {{minutes}} minutes.',
  zh: '请在 Defray 中输入此验证码。{{minutes}} 分钟内有效，仅可使用一次。',
};
const FOOTER = { en: 'If you did not ask for it, ignore this email.', zh: '如非本人操作，请忽略此邮件。' };

type Purpose = keyof typeof HEADINGS;

const lifeMs = MAIL_CODE_MINUTES * MINUTE_MS;
const purposeOf = (name: Purpose): CodePurpose => ({ name, lifeMs, length: MAIL_CODE_LENGTH });

/** Proof that someone reads the mail of an address. */
@Injectable()
export class MailedCodes {
  constructor(
    private readonly db: Database,
    private readonly attempts: Attempts,
    private readonly codes: Codes,
    private readonly mailer: Mailer,
  ) {}

  /** An address without an account gets a code too, which is sent nowhere, so that every limit answers alike. */
  async send(purpose: Purpose, email: string, from: string): Promise<void> {
    if (!this.mailer.isSetUp) refuse('mail_not_set_up');
    await this.attempts.count({ [`mailed code from ${from}`]: 300 });
    await this.db.transaction(async () => {
      const code = await this.codes.issue(purposeOf(purpose), email);
      const user = await this.db.manager.findOneBy(UserEntity, { email });
      if (!user) return;
      const { id: userId, language } = user;
      await this.mailer.send({
        ...{ to: email, userId, language, code, lifeMs },
        heading: say(language, HEADINGS[purpose]),
        lines: [say(language, INSTRUCTION, { minutes: MAIL_CODE_MINUTES })],
        footer: say(language, FOOTER),
      });
    });
  }

  async redeem(purpose: Purpose, email: string, code: string): Promise<void> {
    await this.codes.redeem(purposeOf(purpose), email, code);
  }
}
