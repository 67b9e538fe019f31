import type { XmlElement } from '../../platform/xml';
import type { Findings } from '../findings';

/** UNTDID 1001's kinds of credit note. */
const CREDIT_TYPES = new Set(['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '532']);

const notesOf = (notes: XmlElement[]) => notes.map(({ text }) => text).join('\n');

function ublParty(party: XmlElement | undefined) {
  const schemes = party?.all('PartyTaxScheme') ?? [];
  const scheme = schemes.find((one) => one.textAt('TaxScheme/ID') === 'VAT') ?? schemes[0];
  return {
    name: party?.textAt('PartyLegalEntity/RegistrationName', 'PartyName/Name', 'PartyTaxScheme/RegistrationName'),
    taxId: scheme?.textAt('CompanyID'),
  };
}

/** An amount may be given again in the currency in which the seller pays tax. */
const inCurrency = (amounts: XmlElement[] = [], currency: string | undefined) =>
  amounts.find((amount) => (amount.attribute('currencyID') ?? currency) === currency)?.text;

/** UBL 2, which Peppol and one form of XRechnung are. */
export function readUbl(root: XmlElement): Findings | undefined {
  const totals = root.first('LegalMonetaryTotal');
  if (!totals || !/(Invoice|CreditNote)$/.test(root.name)) return undefined;
  const total = totals.first('TaxInclusiveAmount', 'PayableAmount');
  const currency = root.textAt('DocumentCurrencyCode') ?? total?.attribute('currencyID');
  const seller = ublParty(root.first('AccountingSupplierParty/Party'));
  const buyer = ublParty(root.first('AccountingCustomerParty/Party'));
  return {
    kind: 'e_invoice',
    isCredit: root.name.endsWith('CreditNote') || CREDIT_TYPES.has(root.textAt('InvoiceTypeCode') ?? ''),
    invoiceNo: root.textAt('ID'),
    date: root.textAt('IssueDate'),
    currency,
    total: total?.text,
    tax: inCurrency(root.all('TaxTotal/TaxAmount'), currency),
    seller: seller.name,
    sellerTaxId: seller.taxId,
    buyer: buyer.name,
    buyerTaxId: buyer.taxId,
    note: notesOf(root.all('Note')),
    items: root.all('InvoiceLine', 'CreditNoteLine').map((line) => ({
      name: line.textAt('Item/Name', 'Item/Description'),
      quantity: line.textAt('InvoicedQuantity', 'CreditedQuantity'),
      amount: line.textAt('LineExtensionAmount'),
      taxPercent: line.textAt('Item/ClassifiedTaxCategory/Percent'),
    })),
  };
}

/** ZUGFeRD 1 and today's CII name their sections differently, but end the names alike. */
const section = (parent: XmlElement | undefined, ending: string) =>
  parent?.children.find(({ name }) => name.endsWith(ending));

function ciiTaxId(party: XmlElement | undefined) {
  const ids = party?.all('SpecifiedTaxRegistration/ID') ?? [];
  return (ids.find((id) => id.attribute('schemeID') === 'VA') ?? ids[0])?.text;
}

function ciiItem(line: XmlElement) {
  const settlement = section(line, 'TradeSettlement');
  return {
    name: line.textAt('SpecifiedTradeProduct/Name'),
    quantity: section(line, 'TradeDelivery')?.textAt('BilledQuantity'),
    amount: section(settlement, 'MonetarySummation')?.textAt('LineTotalAmount'),
    taxPercent: settlement?.first('ApplicableTradeTax')?.textAt('RateApplicablePercent', 'ApplicablePercent'),
  };
}

/** The Cross Industry Invoice, which Factur-X, ZUGFeRD and the other form of XRechnung are. */
export function readCii(root: XmlElement): Findings | undefined {
  if (!/^CrossIndustry(Invoice|Document)$/.test(root.name)) return undefined;
  const header = section(root, 'ExchangedDocument');
  const transaction = section(root, 'TradeTransaction');
  const agreement = section(transaction, 'TradeAgreement');
  const settlement = section(transaction, 'TradeSettlement');
  const totals = section(settlement, 'MonetarySummation');
  const currency = settlement?.textAt('InvoiceCurrencyCode');
  return {
    kind: 'e_invoice',
    isCredit: CREDIT_TYPES.has(header?.textAt('TypeCode') ?? ''),
    invoiceNo: header?.textAt('ID'),
    date: header?.textAt('IssueDateTime/DateTimeString', 'IssueDateTime'),
    currency,
    total: inCurrency(totals?.all('GrandTotalAmount'), currency),
    tax: inCurrency(totals?.all('TaxTotalAmount'), currency),
    seller: agreement?.textAt('SellerTradeParty/Name'),
    sellerTaxId: ciiTaxId(agreement?.first('SellerTradeParty')),
    buyer: agreement?.textAt('BuyerTradeParty/Name'),
    buyerTaxId: ciiTaxId(agreement?.first('BuyerTradeParty')),
    note: notesOf(header?.all('IncludedNote/Content') ?? []),
    items: transaction
      ?.all('IncludedSupplyChainTradeLineItem')
      .map(ciiItem)
      .filter(({ name, amount }) => name ?? amount),
  };
}
