import { createZip, type ExportFile } from '@burnout/core/transfer';

const zip = createZip();

/** Null follows the last file. */
onmessage = ({ data }: MessageEvent<ExportFile | null>) => (data ? zip.add(data) : postMessage(zip.finish()));
