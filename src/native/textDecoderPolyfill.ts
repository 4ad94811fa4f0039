import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// The CSV import decodes UTF-16 and Windows-1252, and not every Hermes build has a TextDecoder.
Object.assign(globalThis, { TextDecoder });
