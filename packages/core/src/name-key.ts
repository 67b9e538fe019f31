/** The form in which typed names are compared. It keeps signs, since grades "A" and "A+" differ. */
export const nameKeyOf = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
