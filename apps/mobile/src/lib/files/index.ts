export { dropUnsent } from './file-store';
export { isImage } from './is-image';
export {
  CameraDenied,
  keepFile,
  pickBytes,
  pickFiles,
  recoverPhotos,
  takeBytes,
  type FileSource,
  type PickedFile,
} from './pick-files';
export { shareBytes, shareFile, uriOfFile, uriOfPage, useFileUri } from './use-file-uri';
