/** Text that a spreadsheet would run gets an apostrophe. So does such text that has some, so that reading is exact. */
export const FORMULA_LIKE = /^'*[=+\-@＝＋－＠\t\r]/;
