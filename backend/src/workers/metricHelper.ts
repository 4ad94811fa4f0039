import { parentPort } from 'node:worker_threads';
import { customizeBatches, type Customization } from '../routing/metrics/customization.ts';

export type HelperMessage = Customization | 'exit';

parentPort?.on('message', (message: HelperMessage) => {
  if (message === 'exit') {
    parentPort?.close();
  } else {
    customizeBatches(message);
  }
});
