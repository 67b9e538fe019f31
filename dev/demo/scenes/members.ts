import { CAST, EMAIL_DOMAIN } from '../cast';
import type { Scene } from '../demo';

const NEW_STAFF = [
  ['Name', 'Email', 'Department', 'Leader', 'Roles'],
  ['Noor Rahman', `noor@${EMAIL_DOMAIN}`, 'Field service', CAST.leader.name, 'Leader'],
  ['刘洋', `yang@${EMAIL_DOMAIN}`, 'Field service', 'Noor Rahman', ''],
  ['Elena Petrova', `elena@${EMAIL_DOMAIN}`, 'Finance', CAST.accountant.name, 'Accountant'],
];

export const members: Scene = (demo) => {
  const { admin } = demo.people;
  demo.at(40, () => admin.invite({ body: { emails: [`intern@${EMAIL_DOMAIN}`] } }));
  demo.at(3, () => admin.applyImport({ query: { kind: 'staff' }, body: Buffer.from(NEW_STAFF.join('\n')) }));
};
