import { RELATIONS, toDecimal } from '@defray/core';
import { Injectable, StreamableFile } from '@nestjs/common';
import { BankAccountsService } from '../bank-accounts/bank-accounts.service';
import { DocumentsService } from '../documents/documents.service';
import { PayingAccounts } from '../payments/paying-accounts';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { nameIn, tableFile, tableOf, type ExportColumn } from '../platform/tables';
import { pain001, type Transfer } from './pain-001';
import { PayRunViews } from './pay-run-views';
import type { PayRunEntity } from './pay-run.entity';

@Injectable()
export class BankFiles {
  constructor(
    private readonly bankAccounts: BankAccountsService,
    private readonly documents: DocumentsService,
    private readonly payingAccounts: PayingAccounts,
    private readonly runs: PayRunViews,
  ) {}

  /** A run that is closed has no file, since sending one to the bank could only pay twice. */
  async of(
    caller: Caller,
    id: string,
    { format, language }: Call<'downloadBankFile'>['query'],
  ): Promise<StreamableFile> {
    const currency = caller.company.homeCurrency;
    const run = await this.runs.stored(caller, id);
    if (run.status !== 'open') refuse('pay_run_closed');
    const transfers = await this.transfersOf(caller, run);
    if (transfers.length === 0) refuse('no_transfers');
    const debtor = run.payingAccountId ? await this.payingAccounts.view(caller, run.payingAccountId) : undefined;

    if (format !== 'csv' && format !== 'xlsx') {
      if (!debtor) refuse('paying_account_required', { field: 'payingAccountId' });
      const xml = pain001(format, { ...run, messageId: id.replaceAll('-', ''), currency, debtor, transfers });
      return new StreamableFile(Buffer.from(xml), { type: 'application/xml', disposition: 'attachment' });
    }
    const named = (english: string, chinese: string) => nameIn(language, [english, chinese]);
    const columns: ExportColumn<Transfer>[] = [
      [named('Payee', '收款户名'), ({ holder }) => holder],
      [named('Account number', '收款账号'), ({ number }) => number],
      [named('Bank', '收款银行'), ({ bank }) => bank],
      [named('Amount', '金额'), ({ amount }) => toDecimal(amount, currency), 'decimal'],
      [named('Currency', '币种'), () => currency],
      [named('Reference', '业务参考号'), ({ reference }) => reference],
      [named('Purpose', '用途'), ({ purpose }) => purpose],
      [named('Date', '付款日期'), () => run.payOn, 'date'],
      [named('Paying account', '付款账号'), () => debtor?.number ?? null],
    ];
    return tableFile(tableOf(columns, transfers), format);
  }

  /** Cash, and a claim that its offsets cover, need no transfer. Whole numbers show only to whoever may pay them all. */
  private async transfersOf(caller: Caller, { companyId, items }: PayRunEntity): Promise<Transfer[]> {
    const documents = await this.documents.findAll(
      companyId,
      items.map(({ id }) => id),
    );
    if (!documents.every((document) => RELATIONS.cashier(caller, document))) refuse('not_allowed');
    return items.flatMap(({ number: reference, title: purpose, account, payable: amount }) =>
      account && amount > 0
        ? [{ ...account, number: this.bankAccounts.numberOf(account), reference, purpose, amount }]
        : [],
    );
  }
}
