import { NO_STRING, type StringTable } from '../graph/strings.ts';

export class StringTableBuilder {
  private readonly idsByString = new Map<string, number>([['', NO_STRING]]);

  /** Returns the same id for equal strings, and `NO_STRING` for null. */
  addString(text: string | null): number {
    if (text === null) {
      return NO_STRING;
    }
    let id = this.idsByString.get(text);
    if (id === undefined) {
      id = this.idsByString.size;
      this.idsByString.set(text, id);
    }
    return id;
  }

  /** A table of the strings added so far. Their ids stay valid in every later table. */
  buildTable(): StringTable {
    const firstByte = new Uint32Array(this.idsByString.size + 1);
    for (const [text, id] of this.idsByString) {
      firstByte[id + 1] = firstByte[id] + Buffer.byteLength(text);
    }
    return { firstByte, utf8: new TextEncoder().encode([...this.idsByString.keys()].join('')) };
  }
}
