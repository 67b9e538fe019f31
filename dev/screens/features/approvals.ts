import { documentIn, type Screens, type Stage } from '../screen';

const amend =
  (expense: string, label: string) =>
  async ({ press, t }: Stage) => {
    await press(expense);
    await press(t(label));
  };

export const approvals: Screens = {
  'approval-flow': { as: 'admin', path: '/settings/flows' },
  'approval-flow-step': {
    as: 'admin',
    path: '/settings/flows',
    prepare: ({ page }) => page.getByRole('button', { name: /20,000/ }).click(),
  },
  'approval-flow-flexible': {
    as: 'admin',
    path: '/settings/flows?kind=travel_request',
    prepare: ({ page, t }) => page.getByRole('radio', { name: t('flows.flexible.label') }).click(),
  },
  'approval-several': {
    as: 'leader',
    path: '/inbox',
    prepare: ({ press, t }) => press(t('inbox.several.open_other').replace(/.*}}/, '').trim()),
  },
  'approval-second-round': { as: 'leader', path: documentIn('inbox', 'Changzhou casting check') },
  'approval-lower': {
    as: 'leader',
    path: documentIn('inbox', 'Shenzhen Metro installation'),
    prepare: amend('Futian Garden Hotel', 'review.lower'),
  },
  'approval-lowered': { as: 'admin', path: documentIn('all', 'Kunshan commissioning') },
  'approval-supplement': {
    as: 'engineer',
    path: documentIn('mine', 'Prototype parts'),
    prepare: amend('38.00', 'review.supplement'),
  },
  'approval-stand-ins': { as: 'admin', path: '/stand-ins' },
  'approval-stand-in': { as: 'leader', path: '/stand-ins', prepare: ({ press }) => press('王芳') },
};
