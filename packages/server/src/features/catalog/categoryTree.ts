import type { CategoryReference } from '@avdar/domain';

import type { DefinitionRows } from './queries';

export interface CategoryNode extends CategoryReference {
  parent: CategoryNode | undefined;
  children: CategoryNode[];
}

const collator = new Intl.Collator('mn');

/** From the root down to `category`. */
export function getCategoryPath(
  category: CategoryNode | undefined,
): CategoryNode[] {
  const path: CategoryNode[] = [];
  for (let node = category; node; node = node.parent) path.push(node);
  return path.reverse();
}

/** Returns `category` and its descendants, depth first. */
export function listSubtree(category: CategoryNode): CategoryNode[] {
  const nodes: CategoryNode[] = [];
  const stack = [category];
  for (let node; (node = stack.pop());) {
    nodes.push(node);
    stack.push(...node.children.toReversed());
  }
  return nodes;
}

/** Returns the nodes by id, in display order. A category whose parent would close a cycle becomes a root. */
export function buildCategoryTree(
  rows: DefinitionRows['categories'],
): Map<string, CategoryNode> {
  const sortedRows = rows.toSorted(
    (a, b) => a.sortOrder - b.sortOrder || collator.compare(a.nameMn, b.nameMn),
  );
  const nodes = new Map<string, CategoryNode>();
  for (const { id, nameMn, nameEn } of sortedRows) {
    const name = { mn: nameMn, en: nameEn };
    nodes.set(id, { id, name, parent: undefined, children: [] });
  }
  for (const { id, parentId } of sortedRows) {
    const node = nodes.get(id)!;
    const parent = nodes.get(parentId ?? '');
    if (parent && !getCategoryPath(parent).includes(node)) {
      node.parent = parent;
      parent.children.push(node);
    }
  }
  return nodes;
}
