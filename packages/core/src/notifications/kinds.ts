/** What a user switches on and off, for each channel. */
export const TOPICS = ['requests', 'progress', 'messages', 'budgets', 'company', 'reminders'] as const;
export type Topic = (typeof TOPICS)[number];

export interface NoticeKind {
  topic: Topic;
  /** The wording may name `actor`, `person`, `amount` and the notice's own `params`. */
  en: string;
  zh: string;
  /** Where in the app it leads, if not to its document. */
  path?: string;
}

/** Every notice, worded once for the app's list, push, email and SMS. */
export const NOTICE_KINDS = {
  confirmation_needed: { topic: 'requests', en: '{{actor}} needs your confirmation', zh: '{{actor}}请你确认一张单据' },
  approval_needed: {
    topic: 'requests',
    en: 'Your approval is needed for {{person}}',
    zh: '{{person}}的单据等待你审批',
  },
  payment_needed: { topic: 'requests', en: 'Approved and ready for you to pay', zh: '单据已批准，等待你付款' },
  message: { topic: 'messages', en: '{{actor}} wrote', zh: '{{actor}}发来消息' },
  question: { topic: 'messages', en: '{{actor}} has a question', zh: '{{actor}}提出了问题' },
  image: { topic: 'messages', en: '{{actor}} sent an image', zh: '{{actor}}发来一张图片' },
  confidential: { topic: 'messages', en: '{{actor}} sent you a confidential message', zh: '{{actor}}发来一条密信' },
  approvals_waiting: {
    topic: 'reminders',
    en: 'Waiting over a day for your approval: {{count}}',
    zh: '{{count}} 张单据等待你审批已超过一天',
    path: '/inbox',
  },
  advances_overdue: {
    topic: 'reminders',
    en: 'Your advance is overdue: {{advances}}',
    zh: '你的借款已逾期：{{advances}}',
    path: '/documents',
  },
  both_overdue: {
    topic: 'reminders',
    en: 'Waiting over a day for your approval: {{count}}. Your advance is overdue: {{advances}}',
    zh: '{{count}} 张单据等待你审批已超过一天。你的借款已逾期：{{advances}}',
    path: '/inbox',
  },
  rate_missing: {
    topic: 'requests',
    en: 'An expense waits for the {{currency}} rate of {{date}}',
    zh: '有费用缺少 {{date}} 的 {{currency}} 汇率',
    path: '/settings/rates',
  },
  filed_in_your_name: { topic: 'progress', en: '{{actor}} filed in your name', zh: '{{actor}}以你的名义提交了单据' },
  payable_to_you: { topic: 'progress', en: '{{actor}} named you as the one to be paid', zh: '{{actor}}将你列为收款人' },
  charged_to_you: { topic: 'progress', en: '{{actor}} charged a cost to you', zh: '{{actor}}将你列为费用承担人' },
  you_travel: { topic: 'progress', en: '{{actor}} named you as a traveller', zh: '{{actor}}将你列为出差人' },
  submitted: { topic: 'progress', en: '{{actor}} submitted what you filed', zh: '{{actor}}提交了你填写的单据' },
  confirmed: { topic: 'progress', en: '{{actor}} confirmed what you filed', zh: '{{actor}}确认了你填写的单据' },
  step_approved: { topic: 'progress', en: '{{actor}} approved their step', zh: '{{actor}}已批准，单据进入下一步' },
  approved: { topic: 'progress', en: '{{actor}} gave the final approval', zh: '{{actor}}已批准，审批完成' },
  lowered: {
    topic: 'progress',
    en: '{{actor}} lowered the claim to {{amount}}',
    zh: '{{actor}}将报销单核减至 {{amount}}',
  },
  supplemented: {
    topic: 'requests',
    en: '{{actor}} added to a claim that waits for you',
    zh: '{{actor}}为待你处理的报销单补充了材料',
  },
  you_stand_in: {
    topic: 'company',
    en: 'You stand in for {{person}} while they are away',
    zh: '{{person}}外出期间由你代为审批',
    path: '/stand-ins',
  },
  stand_in_set_for_you: {
    topic: 'company',
    en: '{{actor}} named {{person}} as your stand-in',
    zh: '{{actor}}已指定{{person}}为你的代审人',
    path: '/stand-ins',
  },
  rejected: { topic: 'progress', en: '{{actor}} rejected it', zh: '{{actor}}驳回了单据' },
  objected: { topic: 'progress', en: '{{actor}} objected', zh: '{{actor}}对单据提出了异议' },
  sent_back: { topic: 'progress', en: '{{actor}} sent it back', zh: '{{actor}}退回了单据' },
  withdrawn: { topic: 'progress', en: '{{actor}} withdrew it', zh: '{{actor}}撤回了单据' },
  you_were_paid: { topic: 'progress', en: 'You were paid {{amount}}', zh: '已向你付款 {{amount}}' },
  paid: { topic: 'progress', en: '{{actor}} paid {{person}}', zh: '{{actor}}已付款给{{person}}' },
  offset_in_full: {
    topic: 'progress',
    en: 'Offset in full against your advance, so no money is sent',
    zh: '已全额用于冲抵你的借款，公司不再另行付款',
  },
  reversed: { topic: 'progress', en: '{{actor}} reversed the payment', zh: '{{actor}}冲销了付款' },
  transfer_refused: { topic: 'progress', en: 'The bank refused the transfer', zh: '银行拒付了这笔转账' },
  advance_cancelled: { topic: 'progress', en: '{{actor}} cancelled the advance', zh: '{{actor}}取消了借款' },
  repaid: {
    topic: 'progress',
    en: '{{actor}} recorded your repayment of {{amount}}',
    zh: '{{actor}}已登记你的还款 {{amount}}',
  },
  written_off: {
    topic: 'progress',
    en: '{{actor}} wrote off {{amount}} of your advance',
    zh: '{{actor}}核销了你的借款 {{amount}}',
  },
  settlement_reversed: {
    topic: 'progress',
    en: '{{amount}} of your advance is outstanding again',
    zh: '你的借款有 {{amount}} 恢复为未还',
  },
  imported: {
    topic: 'progress',
    en: '{{actor}} recorded that you hold an advance of {{amount}}',
    zh: '{{actor}}登记了你的期初借款 {{amount}}',
  },
  delegation_received: {
    topic: 'company',
    en: 'You may now file for {{person}}',
    zh: '你现在可以代{{person}}填报',
    path: '/profile/delegations',
  },
  delegation_set_for_you: {
    topic: 'company',
    en: '{{actor}} let {{person}} file for you',
    zh: '{{actor}}已授权{{person}}代你填报',
    path: '/profile/delegations',
  },
  over_budget: {
    topic: 'budgets',
    en: 'Over budget: {{name}}',
    zh: '预算已超支：{{name}}',
  },
  policy_published: {
    topic: 'company',
    en: '{{actor}} published version {{version}} of the expense policy',
    zh: '{{actor}}发布了第 {{version}} 版报销制度',
    path: '/policy',
  },
  member_left: {
    topic: 'company',
    en: '{{actor}} left the company',
    zh: '{{actor}}退出了公司',
    path: '/settings/members',
  },
  member_joined: {
    topic: 'company',
    en: '{{actor}} joined the company',
    zh: '{{actor}}加入了公司',
    path: '/settings/members',
  },
  cancelled: { topic: 'progress', en: '{{actor}} cancelled the trip', zh: '{{actor}}取消了出差' },
} as const satisfies Record<string, NoticeKind>;

export type NotificationKind = keyof typeof NOTICE_KINDS;
