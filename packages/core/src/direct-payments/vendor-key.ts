/** The form in which vendors' names are compared, so that "ACME Ltd." and "Acme ltd" are one vendor. */
export const vendorKeyOf = (vendor: string) =>
  vendor
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,'’"()。、\u200b-\u2015-]/g, '');
