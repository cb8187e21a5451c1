export const EXPORT_FOLDER = "Exports";
export const PDF_PAGE_FOLDER = "PdfPages";
export const PICKED_FOLDER = "DocumentPicker";

/** Where the app and Expo's modules leave copies. The rest of the cache holds fonts and the system's own files. */
export const CACHE_FOLDERS = [
  EXPORT_FOLDER,
  PDF_PAGE_FOLDER,
  PICKED_FOLDER,
  "Camera",
  "ImageManipulator",
  "ImagePicker",
  "Print",
];
