import type { Role } from '@defray/core';

export const COMPANY_NAME = 'Lanting Instruments';
export const EMAIL_DOMAIN = 'lanting.example';
export const PASSWORD = 'lanting-demo';

export type DepartmentName = 'Head office' | 'Finance' | 'Sales' | 'Export sales' | 'Engineering' | 'Field service';

interface Part {
  name: string;
  login: string;
  department: DepartmentName;
  heads?: true;
  roles?: Role[];
  bank?: [name: string, last4: string];
  /** Why a visitor would sign in as them. */
  shows?: string;
}

const PARTS = {
  employee: {
    name: 'Lin Wu',
    login: 'lin',
    department: 'Engineering',
    bank: ['ICBC', '4821'],
    shows: 'Employee: expenses to claim, and claims at every stage',
  },
  leader: {
    name: 'Jun Park',
    login: 'jun',
    department: 'Engineering',
    heads: true,
    roles: ['leader'],
    bank: ['Bank of China', '0937'],
    shows: 'Leader: claims to approve',
  },
  accountant: {
    name: 'Ana Silva',
    login: 'ana',
    department: 'Finance',
    heads: true,
    roles: ['accountant'],
    bank: ['HSBC', '6610'],
    shows: 'Accountant: claims to review, and reports',
  },
  cashier: {
    name: 'Carl Berg',
    login: 'carl',
    department: 'Finance',
    roles: ['cashier'],
    bank: ['ICBC', '2275'],
    shows: 'Cashier: claims to pay',
  },
  admin: {
    name: 'Ada Moreno',
    login: 'ada',
    department: 'Head office',
    roles: ['admin'],
    bank: ['Bank of China', '5148'],
    shows: 'Admin: members and settings',
  },
  assistant: {
    name: 'Mia Novak',
    login: 'mia',
    department: 'Head office',
    bank: ['CMB', '3094'],
    shows: 'Assistant: files for Grace',
  },
  director: {
    name: 'Grace Liang',
    login: 'grace',
    department: 'Head office',
    heads: true,
    roles: ['leader'],
    bank: ['CMB', '8806'],
    shows: 'Director: has her claims filed for her',
  },
  salesLeader: {
    name: '王芳',
    login: 'fang',
    department: 'Sales',
    heads: true,
    roles: ['leader'],
    bank: ['招商银行', '7752'],
  },
  salesperson: { name: '张伟', login: 'wei', department: 'Sales', bank: ['建设银行', '1163'] },
  exporter: { name: 'Omar Haddad', login: 'omar', department: 'Export sales', bank: ['HSBC', '9420'] },
  colleague: { name: 'Priya Raghunathan', login: 'priya', department: 'Engineering', bank: ['ICBC', '3358'] },
  engineer: { name: 'Sofia Marin', login: 'sofia', department: 'Engineering', bank: ['CMB', '6472'] },
  installer: { name: '赵磊', login: 'lei', department: 'Field service', bank: ['农业银行', '5830'] },
  technician: { name: '陈静', login: 'jing', department: 'Field service' },
  leaver: { name: 'Tom Keller', login: 'tom', department: 'Sales', bank: ['CMB', '7019'] },
} satisfies Record<string, Part>;

export type PartName = keyof typeof PARTS;
export const CAST: Record<PartName, Part> = PARTS;
export const PART_NAMES = Object.keys(CAST) as PartName[];

export const loginOf = (part: PartName) => ({ email: `${CAST[part].login}@${EMAIL_DOMAIN}`, password: PASSWORD });

/** One value for each part, made in turn. */
export async function forEachPart<Value>(make: (part: PartName) => Promise<Value>) {
  const values = {} as Record<PartName, Value>;
  for (const part of PART_NAMES) values[part] = await make(part);
  return values;
}
