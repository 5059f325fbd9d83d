import type { ExportFile } from '@burnout/core/transfer';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface Files {
  /** If false, files leave as a download or through the browser's print dialog. */
  usesShareSheet: boolean;
  /** Null if the person backs out. A file over the import's limit is refused before it is read. */
  pick(): Promise<PickedFile | null>;
  /** Resolves to false if the person backs out. The app keeps no copy. */
  saveZip(name: string, makeFiles: () => Iterable<ExportFile>): Promise<boolean>;
  /** The same, for one CSV file. */
  saveCsv(file: ExportFile): Promise<boolean>;
  /** The same, for one plain text file. */
  saveText(file: ExportFile): Promise<boolean>;
  /** Prints a self-contained page, or shares it as a PDF. `name` has no extension. */
  printPage(name: string, html: string): Promise<void>;
}
