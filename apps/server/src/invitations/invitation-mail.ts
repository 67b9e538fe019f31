import { INVITATION_DAYS, joinPathOf, say, type Language, type Wording } from '@defray/core';
import type { Caller } from '../platform/http/caller';
import type { Mail } from '../platform/mail/mailer';

const WORDS = {
  heading: { en: '{{actor}} invited you to {{company}}', zh: '{{actor}}邀请你加入{{company}}' },
  about: {
    en: '{{company}} uses Defray for travel requests and expense claims.',
    zh: '{{company}}使用 Defray 处理出差申请和费用报销。',
  },
  how: {
    en: 'To join, create an account at {{address}} with this email address, and enter this code.',
    zh: '请在 {{address}} 使用本邮箱注册账号，并输入以下邀请码。',
  },
  howWithoutAddress: {
    en: 'To join, ask {{actor}} for the server’s address, create an account with this email address, and enter this code.',
    zh: '请向{{actor}}索取服务器地址，使用本邮箱注册账号，并输入以下邀请码。',
  },
  action: { en: 'Join {{company}}', zh: '加入{{company}}' },
  footer: { en: 'The invitation works once, within {{days}} days.', zh: '邀请 {{days}} 天内有效，仅可使用一次。' },
};

interface Addressing {
  to: string;
  code: string;
  language: Language;
  address?: string;
}

export function invitationMail({ company, directory, userId }: Caller, { address = '', ...mail }: Addressing): Mail {
  const actor = directory.nameOf(userId);
  const text = (wording: Wording) =>
    say(mail.language, wording, { actor, address, company: company.name, days: INVITATION_DAYS });
  return {
    ...mail,
    companyId: company.id,
    heading: text(WORDS.heading),
    lines: [text(WORDS.about), text(address ? WORDS.how : WORDS.howWithoutAddress)],
    action: { label: text(WORDS.action), path: joinPathOf(mail.code) },
    footer: text(WORDS.footer),
  };
}
