import { emailAddress, withEmployee, type Role } from '@defray/core';
import { compact } from 'es-toolkit';
import { cell, type CellType, type Columns, type TableRow } from '../platform/tables';

/** Also as a mail program copies it: `Lin Wu <lin@example.com>`, or with `mailto:`. */
export const readEmail = (text: string) =>
  emailAddress.safeParse(text.normalize('NFKC').replace(/^[^<]*<|>\s*$|mailto:/gi, '')).data;

const role = cell.choice<Role>({
  employee: ['Employee', '员工', 'Staff', 'Member', '普通员工', '职员'],
  leader: ['Leader', '主管', 'Manager', 'Approver', '领导', '经理', '审批人'],
  accountant: ['Accountant', '会计'],
  cashier: ['Cashier', '出纳'],
  admin: ['Admin', '管理员', 'Administrator'],
});

const roles: CellType<Role[]> = {
  kind: 'text',
  read(raw, conventions) {
    const words = compact(raw.text.normalize('NFKC').split(/\band\b|[\s,;/|+&、兼]+/i));
    return withEmployee(words.map((text) => role.read({ ...raw, text }, conventions)));
  },
  write: (held, language) =>
    (held.length > 1 ? held.slice(1) : held).map((one) => role.write(one, language)).join(', '),
};

export const STAFF_COLUMNS = {
  name: {
    names: ['Name', '姓名', 'Full name', 'Employee name', 'Display name', 'Employee', '员工姓名', '名字'],
    cell: cell.text(100),
  },
  email: {
    names: ['Email', '邮箱', 'Email address', 'Work email', 'Mail', '电子邮箱', '企业邮箱', '电子邮件', '邮件'],
    cell: cell.spelled('cell_not_email', readEmail),
    required: true,
  },
  department: { names: ['Department', '部门', 'Dept', 'Team', '所属部门', '部门名称'], cell: cell.text(500) },
  leader: {
    names: [
      'Leader',
      '直属上级',
      'Leader email',
      'Manager email',
      'Manager',
      'Reports to',
      'Supervisor',
      '上级',
      '直属主管',
    ],
    cell: cell.text(254),
  },
  grade: { names: ['Grade', '职级', 'Level', 'Band', '级别'], cell: cell.text(100) },
  roles: { names: ['Roles', '角色', 'Role', '权限'], cell: roles },
} satisfies Columns;

export type StaffRow = TableRow<typeof STAFF_COLUMNS>;
