import { parentPort, workerData } from 'node:worker_threads';
import { printPlot, type PrintJob } from './pdf-pages';

// The build puts the fonts beside this file.
parentPort?.postMessage(
  await printPlot(workerData as PrintJob, process.env.FONT_FOLDER ?? import.meta.dirname),
);
