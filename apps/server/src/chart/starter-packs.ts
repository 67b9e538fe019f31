import type { Control, CustomField, StarterPack, Subject, TypeColour, TypeIcon } from '@defray/core';
import type { ExpenseTypeEntity } from './expense-type.entity';

type Allowance = 'km' | 'day';

type Settings = Partial<Pick<ExpenseTypeEntity, 'entry' | 'unit' | 'hint'>> & {
  allowance?: Allowance;
  field?: Pick<CustomField, 'label' | 'required'>;
};

type Pair = [code: string, subject: string, type: string, icon: TypeIcon, colour: TypeColour, settings?: Settings];

interface Pack {
  department: string;
  controls: Record<Control, [code: string, name: string]>;
  groups: { code: string; name: string; pairs: Pair[] }[];
}

/**
 * Round figures for a company to start from, by home currency. In any other currency the two types that need one start
 * archived and without a rate, since a rate of the wrong size would be paid out.
 */
export const ALLOWANCES: Record<string, Record<Allowance, string>> = {
  AUD: { km: '0.8', day: '80' },
  CAD: { km: '0.6', day: '70' },
  CHF: { km: '0.7', day: '60' },
  CNY: { km: '1.2', day: '100' },
  EUR: { km: '0.3', day: '28' },
  GBP: { km: '0.25', day: '25' },
  HKD: { km: '3', day: '300' },
  JPY: { km: '20', day: '2500' },
  SGD: { km: '0.6', day: '60' },
  USD: { km: '0.4', day: '50' },
};

export const PACKS: Record<StarterPack, Pack> = {
  general: {
    department: 'General',
    controls: {
      cash: ['1000', 'Cash'],
      bank: ['1010', 'Bank'],
      advances: ['1250', 'Employee advances'],
      input_tax: ['1400', 'Input tax'],
      payroll: ['2150', 'Payroll deductions'],
      write_offs: ['6900', 'Write-offs'],
    },
    groups: [
      {
        code: '6100',
        name: 'Travel',
        pairs: [
          ['6110', 'Travel meals', 'Meals', 'utensils', 'danger'],
          ['6120', 'Local transport', 'Taxi', 'car-taxi-front', 'warning'],
          ['6130', 'Lodging', 'Hotel', 'bed-double', 'violet', { entry: 'nights' }],
          ['6140', 'Air travel', 'Flights', 'plane', 'info'],
          ['6150', 'Rail travel', 'Train', 'train-front', 'info'],
          [
            '6160',
            'Own car use',
            'Mileage',
            'car',
            'warning',
            {
              allowance: 'km',
              unit: 'km',
              hint: 'For business trips in your own car',
              field: { label: 'Route', required: false },
            },
          ],
          ['6170', 'Travel allowances', 'Per diem', 'calendar-days', 'accent', { allowance: 'day', unit: 'day' }],
        ],
      },
      {
        code: '6200',
        name: 'Selling expenses',
        pairs: [
          ['6210', 'Entertainment', 'Client meals', 'wine', 'danger', { field: { label: 'Guests', required: false } }],
          ['6220', 'Promotion', 'Gifts', 'gift', 'violet'],
        ],
      },
      {
        code: '6300',
        name: 'Administrative expenses',
        pairs: [
          ['6310', 'Office costs', 'Office supplies', 'printer', 'warning'],
          ['6320', 'Communication', 'Phone', 'smartphone', 'accent'],
          ['6330', 'Staff training', 'Training', 'graduation-cap', 'info'],
          ['6390', 'Sundry expenses', 'Other', 'receipt', 'accent'],
        ],
      },
    ],
  },
  cn_small_enterprise: {
    department: '总部',
    controls: {
      cash: ['1001', '库存现金'],
      bank: ['1002', '银行存款'],
      advances: ['1221.01', '其他应收款—员工借款'],
      input_tax: ['2221.01.01', '应交增值税—进项税额'],
      payroll: ['2211.01', '应付职工薪酬—工资'],
      write_offs: ['5711.01', '营业外支出—坏账损失'],
    },
    groups: [
      {
        code: '5602',
        name: '管理费用',
        pairs: [
          ['5602.01', '差旅费—餐费', '餐费', 'utensils', 'danger'],
          ['5602.02', '市内交通费', '打车', 'car-taxi-front', 'warning'],
          ['5602.03', '差旅费—住宿', '住宿', 'bed-double', 'violet', { entry: 'nights' }],
          ['5602.04', '差旅费—机票', '机票', 'plane', 'info'],
          ['5602.05', '差旅费—火车票', '火车票', 'train-front', 'info'],
          [
            '5602.11',
            '差旅费—私车公用',
            '里程补贴',
            'car',
            'warning',
            {
              allowance: 'km',
              unit: '公里',
              hint: '因公使用私家车时填报',
              field: { label: '起止地点', required: false },
            },
          ],
          ['5602.12', '差旅费—出差补助', '出差补助', 'calendar-days', 'accent', { allowance: 'day', unit: '天' }],
          ['5602.06', '业务招待费', '招待', 'wine', 'danger', { field: { label: '招待对象', required: false } }],
          ['5602.07', '办公费', '办公用品', 'printer', 'warning'],
          ['5602.08', '通讯费', '话费', 'smartphone', 'accent'],
          ['5602.09', '职工教育经费', '培训', 'graduation-cap', 'info'],
          ['5602.99', '其他管理费用', '其他', 'receipt', 'accent'],
        ],
      },
      { code: '5601', name: '销售费用', pairs: [['5601.01', '业务宣传费', '礼品', 'gift', 'violet']] },
    ],
  },
};

const STARTER_NAMES = new Map(
  Object.values(PACKS).flatMap(({ controls, groups }) => [
    ...Object.values(controls),
    ...groups.map(({ code, name }) => [code, name] as const),
    ...groups.flatMap(({ pairs }) => pairs.map(([code, name]) => [code, name] as const)),
  ]),
);

/** Whether a subject still has the code and the name that a pack gave it. */
export const isStarter = ({ code, name }: Subject) => STARTER_NAMES.get(code) === name;
