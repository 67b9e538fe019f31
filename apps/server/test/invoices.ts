import { randomUUID } from 'node:crypto';
import type { Client } from '@defray/core';
import type { Printed } from './pdf';

/** A made-up invoice, which the functions below write in each format. */
export const INVOICE = {
  number: '26312000000012345678',
  date: '2026-11-03',
  seller: '上海云栖酒店管理有限公司',
  sellerTaxId: '91310000MA0000001X',
  buyer: '港湾仪器（上海）有限公司',
  buyerTaxId: '91310000MA0000002Y',
  item: '*住宿服务*住宿费',
  net: '400.00',
  tax: '24.00',
  total: '424.00',
};
export type Invoice = typeof INVOICE;

export const upload = (person: Client<never>, body: Buffer, name = 'file') =>
  person.uploadFile({ params: { id: randomUUID() }, query: { name }, body });

export const digitalXml = (of: Invoice) =>
  Buffer.from(`<?xml version="1.0" encoding="utf-8"?>
<EInvoice><EInvoiceData>
  <SellerInformation><SellerIdNum>${of.sellerTaxId}</SellerIdNum><SellerName>${of.seller}</SellerName></SellerInformation>
  <BuyerInformation><BuyerIdNum>${of.buyerTaxId}</BuyerIdNum><BuyerName>${of.buyer}</BuyerName></BuyerInformation>
  <BasicInformation><TotalTaxAm>${of.tax}</TotalTaxAm><TotalTax-includedAmount>${of.total}</TotalTax-includedAmount></BasicInformation>
  <IssuItemInformation><ItemName>${of.item}</ItemName><Quantity>1</Quantity><Amount>${of.net}</Amount><TaxRate>0.06</TaxRate></IssuItemInformation>
</EInvoiceData><TaxSupervisionInfo><InvoiceNumber>${of.number}</InvoiceNumber><IssueTime>${of.date} 10:08:05</IssueTime></TaxSupervisionInfo></EInvoice>`);

/** All labels come before all values, as they do in real files. */
export const digitalPrint = (of: Invoice): Printed[] => [
  ['电子发票（普通发票）', 230, 40],
  ['发票号码：', 420, 36],
  ['开票日期：', 420, 54],
  ['名称：', 24, 100],
  ['名称：', 310, 100],
  ['统一社会信用代码/纳税人识别号：', 24, 124],
  ['统一社会信用代码/纳税人识别号：', 310, 124],
  ['项目名称', 24, 164],
  ['数量', 250, 164],
  ['单价', 320, 164],
  ['金额', 400, 164],
  ['税率', 470, 164],
  ['税额', 530, 164],
  ['合计', 24, 270],
  ['价税合计', 24, 294],
  ['（小写）', 400, 294],
  [of.number, 468, 37],
  [of.date.replace(/-(..)-(..)/, '年$1月$2日'), 468, 55],
  [of.seller, 340, 101],
  [of.sellerTaxId, 455, 124],
  [of.buyer, 54, 101],
  [of.buyerTaxId, 169, 124],
  [of.item, 24, 182],
  ['1', 250, 182],
  [of.net, 320, 182],
  [of.net, 400, 182],
  ['6%', 470, 182],
  [of.tax, 530, 182],
  [`￥${of.total}`, 440, 294],
  [`￥${of.net}`, 392, 270],
  [`￥${of.tax}`, 522, 270],
];

const ublParty = (name: string, taxId: string) =>
  `<a:Party><a:PartyTaxScheme><b:CompanyID>${taxId}</b:CompanyID></a:PartyTaxScheme>
   <a:PartyLegalEntity><b:RegistrationName>${name}</b:RegistrationName></a:PartyLegalEntity></a:Party>`;

/** In euros, prepaid, with its tax given in a second currency too. */
export const ublXml = (of: Invoice, root: 'Invoice' | 'CreditNote' = 'Invoice') =>
  Buffer.from(`<${root} xmlns:a="urn:aggregates" xmlns:b="urn:basics">
  <b:ID>${of.number}</b:ID><b:IssueDate>${of.date}</b:IssueDate><b:DocumentCurrencyCode>EUR</b:DocumentCurrencyCode>
  <a:AccountingSupplierParty>${ublParty(of.seller, of.sellerTaxId)}</a:AccountingSupplierParty>
  <a:AccountingCustomerParty>${ublParty(of.buyer, of.buyerTaxId)}</a:AccountingCustomerParty>
  <a:TaxTotal><b:TaxAmount currencyID="SEK">1.11</b:TaxAmount></a:TaxTotal>
  <a:TaxTotal><b:TaxAmount currencyID="EUR">${of.tax}</b:TaxAmount></a:TaxTotal>
  <a:LegalMonetaryTotal><b:TaxInclusiveAmount>${of.total}</b:TaxInclusiveAmount><b:PayableAmount>0</b:PayableAmount></a:LegalMonetaryTotal>
  <a:${root}Line><b:InvoicedQuantity>1</b:InvoicedQuantity><b:LineExtensionAmount>${of.net}</b:LineExtensionAmount>
    <a:Item><b:Name>${of.item}</b:Name><a:ClassifiedTaxCategory><b:Percent>6</b:Percent></a:ClassifiedTaxCategory></a:Item>
  </a:${root}Line></${root}>`);

const ciiParty = (name: string, taxId: string) =>
  `<Name>${name}</Name><SpecifiedTaxRegistration><ID schemeID="FC">201/113/40209</ID></SpecifiedTaxRegistration>
   <SpecifiedTaxRegistration><ID schemeID="VA">${taxId}</ID></SpecifiedTaxRegistration>`;

export const ciiXml = (of: Invoice, typeCode = '380') =>
  Buffer.from(`\uFEFF<CrossIndustryInvoice>
  <ExchangedDocument><ID>${of.number}</ID><TypeCode>${typeCode}</TypeCode>
    <IssueDateTime><DateTimeString>${of.date.replaceAll('-', '')}</DateTimeString></IssueDateTime></ExchangedDocument>
  <SupplyChainTradeTransaction>
    <IncludedSupplyChainTradeLineItem><SpecifiedTradeProduct><Name>${of.item}</Name></SpecifiedTradeProduct>
      <SpecifiedLineTradeDelivery><BilledQuantity>1.0000</BilledQuantity></SpecifiedLineTradeDelivery>
      <SpecifiedLineTradeSettlement><ApplicableTradeTax><RateApplicablePercent>6.00</RateApplicablePercent></ApplicableTradeTax>
        <SpecifiedTradeSettlementLineMonetarySummation><LineTotalAmount>${of.net}</LineTotalAmount></SpecifiedTradeSettlementLineMonetarySummation>
      </SpecifiedLineTradeSettlement></IncludedSupplyChainTradeLineItem>
    <ApplicableHeaderTradeAgreement><SellerTradeParty>${ciiParty(of.seller, of.sellerTaxId)}</SellerTradeParty>
      <BuyerTradeParty>${ciiParty(of.buyer, of.buyerTaxId)}</BuyerTradeParty></ApplicableHeaderTradeAgreement>
    <ApplicableHeaderTradeSettlement><InvoiceCurrencyCode>EUR</InvoiceCurrencyCode><SpecifiedTradeSettlementHeaderMonetarySummation>
      <TaxTotalAmount currencyID="EUR">${of.tax}</TaxTotalAmount><GrandTotalAmount>${of.total}</GrandTotalAmount>
    </SpecifiedTradeSettlementHeaderMonetarySummation></ApplicableHeaderTradeSettlement>
  </SupplyChainTradeTransaction></CrossIndustryInvoice>`);
