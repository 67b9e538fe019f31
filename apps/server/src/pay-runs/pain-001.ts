import {
  isIban,
  sumOf,
  toDecimal,
  type BankFileFormat,
  type Minor,
  type PayingAccount,
  type TableFormat,
} from '@defray/core';
import { escape } from 'es-toolkit';

export interface Transfer {
  /** The document's number, which the bank hands on to the payee and quotes when it refuses. */
  reference: string;
  purpose: string;
  holder: string;
  bank: string;
  number: string;
  amount: Minor;
}

interface Initiation {
  /** The same for every download of a run, so that a bank can refuse a file that it already has. */
  messageId: string;
  createdAt: Date;
  payOn: string;
  currency: string;
  debtor: PayingAccount;
  transfers: readonly Transfer[];
}

const element = (name: string, ...children: (string | false)[]) =>
  `<${name}>${children.filter(Boolean).join('')}</${name}>`;

const text = (name: string, value: string, maxLength = 70) =>
  element(name, escape([...value.replace(/[\s\p{Cc}\uFFFE\uFFFF]+/gu, ' ')].slice(0, maxLength).join('').trim()));

const account = (name: string, number: string) =>
  element(name, element('Id', isIban(number) ? text('IBAN', number) : element('Othr', text('Id', number))));

/** An ISO 20022 credit transfer initiation. It asks for SEPA where the money is euros and every account an IBAN. */
export function pain001(
  format: Exclude<BankFileFormat, TableFormat>,
  { messageId, createdAt, payOn, currency, debtor, transfers }: Initiation,
): string {
  const isNewer = format === 'pain.001.001.09';
  const isSepa = currency === 'EUR' && [debtor, ...transfers].every(({ number }) => isIban(number));
  const totals =
    text('NbOfTxs', String(transfers.length)) +
    text('CtrlSum', toDecimal(sumOf(transfers.map(({ amount }) => amount)), currency));

  const header = element(
    'GrpHdr',
    text('MsgId', messageId),
    text('CreDtTm', createdAt.toISOString().replace(/\.\d+/, '')),
    totals,
    element('InitgPty', text('Nm', debtor.holder)),
  );
  const credits = transfers.map(({ reference, purpose, holder, bank, number, amount }) =>
    element(
      'CdtTrfTxInf',
      element('PmtId', text('EndToEndId', reference, 35)),
      element('Amt', `<InstdAmt Ccy="${currency}">${toDecimal(amount, currency)}</InstdAmt>`),
      // An IBAN names its bank, and another number does not.
      !isIban(number) && bank !== '' && element('CdtrAgt', element('FinInstnId', text('Nm', bank))),
      element('Cdtr', text('Nm', holder)),
      account('CdtrAcct', number),
      element('RmtInf', text('Ustrd', `${reference} ${purpose}`, 140)),
    ),
  );
  const agent = debtor.bic ? text(isNewer ? 'BICFI' : 'BIC', debtor.bic) : element('Othr', text('Id', 'NOTPROVIDED'));
  const payment = element(
    'PmtInf',
    text('PmtInfId', messageId),
    text('PmtMtd', 'TRF'),
    totals,
    isSepa && element('PmtTpInf', element('SvcLvl', text('Cd', 'SEPA'))),
    element('ReqdExctnDt', isNewer ? text('Dt', payOn) : payOn),
    element('Dbtr', text('Nm', debtor.holder)),
    account('DbtrAcct', debtor.number),
    element('DbtrAgt', element('FinInstnId', agent)),
    text('ChrgBr', isSepa ? 'SLEV' : 'DEBT'),
    `\n${credits.join('\n')}\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:${format}">${element('CstmrCdtTrfInitn', `\n${header}\n`, payment)}</Document>
`;
}
