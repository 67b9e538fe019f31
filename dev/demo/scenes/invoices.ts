import {
  ciiXml,
  digitalPrint,
  digitalXml,
  INVOICE,
  on,
  pdfOf,
  recordExpense,
  upload,
  type Invoice,
  type Person,
} from '@defray/server/testing';
import { FOUNDED, type Scene } from '../demo';

const LEGAL_NAME = '兰亭仪器（上海）有限公司';
const DINNER = {
  number: '26332000000087650021',
  seller: '宁波甬江渔港餐饮有限公司',
  sellerTaxId: '91330200MA0000004B',
  buyer: '个人',
  buyerTaxId: '',
  item: '*餐饮服务*餐费',
  net: '80.19',
  tax: '4.81',
  total: '85.00',
};
const MANUAL = {
  number: 'RE-40117',
  seller: 'Messtechnik Verlag GmbH',
  sellerTaxId: 'DE000000017',
  item: 'Calibration handbook',
  net: '50.00',
  tax: '3.00',
  total: '53.00',
};

const asPdf = (invoice: Invoice) => pdfOf([digitalPrint(invoice)]);

/** Expenses made of e-invoices. One of them was made out to a person, and its approver is told. */
export const invoices: Scene = (demo) => {
  const { admin, employee, engineer, accountant } = demo.people;

  async function spend(
    buyer: Person,
    type: string,
    changes: Partial<Invoice>,
    write: (invoice: Invoice) => Buffer,
    name: string,
  ) {
    const invoice = { ...INVOICE, buyer: LEGAL_NAME, date: demo.date(-1), ...changes };
    const file = await upload(buyer, write(invoice), name);
    const { currency } = await buyer.getFileReading(on(file));
    return recordExpense(buyer, {
      typeId: (await demo.typeNamed(type)).id,
      date: invoice.date,
      amount: invoice.total,
      taxAmount: invoice.tax,
      currency: currency ?? undefined,
      merchant: invoice.seller,
      invoiceNo: invoice.number,
      receiptPaths: [file.path],
    });
  }

  demo.at(FOUNDED - 1, () => admin.updateCompany({ body: { legalName: LEGAL_NAME, taxId: INVOICE.buyerTaxId } }));
  demo.file(
    2,
    engineer,
    async () => {
      const lines = [
        await spend(engineer, 'Hotel', {}, asPdf, '住宿发票.pdf'),
        await spend(engineer, 'Meals', DINNER, digitalXml, '餐饮发票.xml'),
      ];
      return engineer.saveClaim({ body: { title: 'Sensor supplier audit', lineIds: lines.map(({ id }) => id) } });
    },
    accountant,
  );
  demo.at(3, () => spend(employee, 'Office supplies', MANUAL, ciiXml, 'xrechnung.xml'));
};
