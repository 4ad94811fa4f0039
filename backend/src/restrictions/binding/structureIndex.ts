import { SpanIndex } from '../spans.ts';
import type { BoundSpan } from './bindStructure.ts';

/** Bound structures, by edge and by id. */
export class StructureIndex extends SpanIndex<BoundSpan> {
  private readonly spansById = new Map<string, BoundSpan[]>();

  get structureCount(): number {
    return this.spansById.size;
  }

  hasStructure(id: string): boolean {
    return this.spansById.has(id);
  }

  getStructureSpans(id: string): readonly BoundSpan[] {
    return this.spansById.get(id) ?? [];
  }

  setStructure(id: string, spans: BoundSpan[]): void {
    this.deleteStructure(id);
    this.spansById.set(id, spans);
    this.addSpans(spans);
  }

  deleteStructure(id: string): void {
    this.removeSpans(this.getStructureSpans(id));
    this.spansById.delete(id);
  }
}
