import { appendToGroup } from './columns.ts';

/** Union-find over sparse integer keys. A key that was never joined is a set of its own. */
export class DisjointSets {
  private readonly parents = new Map<number, number>();

  findRoot(key: number): number {
    let current = key;
    let parent = this.parents.get(current);
    while (parent !== undefined) {
      const grandparent = this.parents.get(parent);
      this.parents.set(current, grandparent ?? parent);
      current = parent;
      parent = grandparent;
    }
    return current;
  }

  joinSets(firstKey: number, secondKey: number): void {
    const firstRoot = this.findRoot(firstKey);
    const secondRoot = this.findRoot(secondKey);
    if (firstRoot !== secondRoot) {
      this.parents.set(secondRoot, firstRoot);
    }
  }

  groupItems<Item>(
    items: readonly Item[],
    getKey: (item: Item, index: number) => number,
  ): Item[][] {
    const groups = new Map<number, Item[]>();
    items.forEach((item, index) => appendToGroup(groups, this.findRoot(getKey(item, index)), item));
    return [...groups.values()];
  }
}
