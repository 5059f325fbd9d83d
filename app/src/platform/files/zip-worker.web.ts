import { createZip, type ExportFile } from '@burnout/core/transfer';

const zip = createZip();

/** The files arrive one to a message, and then null. */
onmessage = ({ data }: MessageEvent<ExportFile | null>) => (data ? zip.add(data) : postMessage(zip.finish()));
