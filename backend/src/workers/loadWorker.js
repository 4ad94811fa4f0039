// On Node 20, `--import tsx` registers its ES module loader in the main thread only.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();

export default (await import(workerData.entryUrl)).default;
