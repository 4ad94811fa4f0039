import type { Region } from '@spanwise/core';
import type { TagContext } from '../tags/tags.ts';
import type { ExtractElement } from './readExtract.ts';

export interface UnreadableTag {
  /** As `key=value`. */
  tag: string;
  elementCount: number;
  /** The first element that has the tag, for example `way 123`. */
  example: string;
}

export class UnreadableTagLog {
  private readonly entriesByTag = new Map<string, UnreadableTag>();

  /** A context that counts each of the element's unreadable tags once. */
  createContext(region: Region, element: ExtractElement): TagContext {
    const reportedKeys: string[] = [];
    const reportUnreadable = (key: string) => {
      if (reportedKeys.includes(key)) {
        return;
      }
      reportedKeys.push(key);
      const tag = `${key}=${element.tags?.[key]}`;
      const example = `${element.type} ${element.id}`;
      const entry = this.entriesByTag.get(tag) ?? { tag, elementCount: 0, example };
      entry.elementCount++;
      this.entriesByTag.set(tag, entry);
    };
    return { region, reportUnreadable };
  }

  /** Most frequent first. */
  getEntries(): UnreadableTag[] {
    return [...this.entriesByTag.values()].sort((a, b) => b.elementCount - a.elementCount);
  }
}
