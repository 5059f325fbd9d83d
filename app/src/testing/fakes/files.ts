/** The native side of the file, share, picker and PDF libraries: as much as they need in order to load. */
export const fileModules = {
  ReactNativeFs: {
    getConstants: () => ({ CachesDirectoryPath: '/cache' }),
    exists: async () => false,
    addListener() {},
    removeListeners() {},
  },
  RNShare: { getConstants: () => ({}) },
  RNDocumentPicker: {},
  RNZipArchive: { addListener() {}, removeListeners() {} },
  HtmlToPdf: {},
};
