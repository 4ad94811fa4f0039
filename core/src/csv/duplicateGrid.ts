import { expandBoundingBox, getBoundingBox } from '../geometry/boundingBox.ts';
import type { StructureFields } from '../schemas/structure.ts';
import { DUPLICATE_DISTANCE_M, findDuplicateStructure } from '../structures/duplicates.ts';

type Positioned = Pick<StructureFields, 'kind' | 'lat' | 'lon'>;

/** A cell is about 110 m from south to north, so most searches read a single cell. */
const CELLS_PER_DEGREE = 1000;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;

function toCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

/** A spatial hash that finds a duplicate in constant time, and accepts items between searches. */
export class DuplicateGrid<Item extends Positioned> {
  private readonly itemsByCell = new Map<number, Item[]>();

  addItem(item: Item): void {
    const key = toCellIndex(item.lat) * CELLS_PER_ROW + toCellIndex(item.lon);
    const items = this.itemsByCell.get(key) ?? [];
    items.push(item);
    this.itemsByCell.set(key, items);
  }

  findDuplicate(
    structure: Positioned,
    isIncluded: (item: Item) => boolean = () => true,
  ): Item | undefined {
    const box = expandBoundingBox(getBoundingBox([structure]), DUPLICATE_DISTANCE_M + 1);
    let neighbors: Item[] = [];
    for (let row = toCellIndex(box.south); row <= toCellIndex(box.north); row++) {
      for (let column = toCellIndex(box.west); column <= toCellIndex(box.east); column++) {
        neighbors = neighbors.concat(this.itemsByCell.get(row * CELLS_PER_ROW + column) ?? []);
      }
    }
    return findDuplicateStructure(structure, neighbors.filter(isIncluded));
  }
}
