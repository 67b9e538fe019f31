const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 || 1;

/** A browser keeps it as its default font size, which `fontScale` does not tell. */
export const useTextScale = () => SCALE;
