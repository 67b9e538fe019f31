/** The pictures that every phone and browser can draw. */
export const isImage = ({ mimeType }: { mimeType: string }) => /^image\/(jpeg|png|webp|gif)$/.test(mimeType);
