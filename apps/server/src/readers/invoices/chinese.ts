import { compact } from 'es-toolkit';
import type { XmlElement } from '../../platform/xml';
import { numberOf, type Findings } from '../findings';

export const CHINESE = { kind: 'e_invoice', currency: 'CNY' } as const;

/** A rate is written as `6%` or as `0.06`. */
function percentOf(rate: string | undefined) {
  const figure = numberOf(rate);
  return (figure?.lt(1) && !rate?.includes('%') ? figure.times(100) : figure)?.toFixed();
}

/** The tax bureau's XML of a fully digital invoice (数电票). */
export function readDigital(root: XmlElement): Findings | undefined {
  const data = root.first('EInvoiceData');
  if (!data) return undefined;
  return {
    ...CHINESE,
    invoiceNo: root.textAt('TaxSupervisionInfo/InvoiceNumber', 'Header/EIid'),
    date: root.textAt('TaxSupervisionInfo/IssueTime', 'EInvoiceData/BasicInformation/RequestTime'),
    total: data.textAt('BasicInformation/TotalTax-includedAmount'),
    tax: data.textAt('BasicInformation/TotalTaxAm'),
    seller: data.textAt('SellerInformation/SellerName'),
    sellerTaxId: data.textAt('SellerInformation/SellerIdNum'),
    buyer: data.textAt('BuyerInformation/BuyerName'),
    buyerTaxId: data.textAt('BuyerInformation/BuyerIdNum'),
    note: data.textAt('AdditionalInformation/Remark'),
    items: data.all('IssuItemInformation').map((item) => ({
      name: item.textAt('ItemName'),
      quantity: item.textAt('Quantity'),
      amount: item.textAt('Amount'),
      taxPercent: percentOf(item.textAt('TaxRate')),
    })),
  };
}

/** The fields of an OFD invoice. Its attached XML holds their values, and its tags point to them on the page. */
export const ofdFields = (at: (...paths: string[]) => string | undefined): Findings => ({
  ...CHINESE,
  invoiceNo: at('InvoiceNo'),
  invoiceCode: at('InvoiceCode'),
  date: at('IssueDate'),
  total: at('TaxInclusiveTotalAmount'),
  tax: at('TaxTotalAmount'),
  seller: at('Seller/SellerName', 'SellerName'),
  sellerTaxId: at('Seller/SellerTaxID', 'SellerTaxID'),
  buyer: at('Buyer/BuyerName', 'BuyerName'),
  buyerTaxId: at('Buyer/BuyerTaxID', 'BuyerTaxID'),
  note: at('Note'),
});

/** The XML of an older VAT e-invoice (增值税电子发票). */
export function readVat(root: XmlElement): Findings | undefined {
  if (!root.textAt('InvoiceNo') || !root.textAt('TaxInclusiveTotalAmount')) return undefined;
  return {
    ...ofdFields((...paths) => root.textAt(...paths)),
    items: root.all('GoodsInfos/GoodsInfo').map((item) => ({
      name: item.textAt('Item'),
      quantity: item.textAt('Quantity'),
      amount: item.textAt('Amount'),
      taxPercent: percentOf(item.textAt('TaxScheme')),
    })),
  };
}

const JOURNEY = ['Name', 'PassengerName', 'TravelDate', 'TrainNumber', 'DepartureStation', 'DestinationStation'];

/** The Ministry of Finance's XBRL vouchers: VAT invoices, rail tickets and air itineraries. */
export function readXbrl(root: XmlElement): Findings | undefined {
  const invoiceNo = root.textAt(
    'NumberOfInvoice',
    'ElectronicInvoiceRailwayETicketNumber',
    'ElectronicInvoiceAirTransportReceiptNumber',
  );
  if (root.name !== 'xbrl' || !invoiceNo) return undefined;
  const taxIdOf = (party: string) => root.children.find(({ name }) => name.endsWith(`CreditCodeOf${party}`))?.text;
  return {
    ...CHINESE,
    invoiceNo,
    invoiceCode: root.textAt('CodeOfInvoice'),
    date: root.textAt('DateOfIssue', 'IssueDate'),
    total: root.textAt('TaxIncludedAmountInFigures', 'TotalAmount', 'Fare'),
    tax: root.textAt('TotalTaxAmount', 'VatTaxAmount', 'TaxAmount'),
    seller: root.textAt('NameOfSeller', 'IssueParty'),
    sellerTaxId: taxIdOf('Seller'),
    buyer: root.textAt('NameOfPurchaser'),
    buyerTaxId: taxIdOf('Purchaser'),
    note: compact([...JOURNEY, 'SeatLevel', 'Remarks'].map((name) => root.textAt(name))).join(' '),
    items: root.all('InformationOfTaxableGoodsOrServicesDetailItemsTuple').map((item) => ({
      name: item.textAt('NameOfTaxableGoodsOrServices'),
      quantity: item.textAt('QuantityOfGoodsOrServices'),
      amount: item.textAt('AmountExcludingTax'),
      taxPercent: percentOf(item.textAt('TaxRate')),
    })),
  };
}
