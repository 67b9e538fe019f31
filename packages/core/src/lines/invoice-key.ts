/** The form in which invoice numbers are compared, or null if there is no number. */
export const invoiceKeyOf = (invoiceNo: string | null) =>
  invoiceNo
    ?.normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replace(/[\s\u200b-\u2015\u2212-]/g, '') || null;
