import type { Category } from '@avdar/domain';

export function listChildCategories(
  categories: Category[],
  parentId: string | null,
): Category[] {
  return categories.filter(category => category.parentId === parentId);
}

/** Returns the categories from the root down to `categoryId`, or none if it is unknown. */
export function getCategoryPath(
  categories: Category[],
  categoryId: string | null,
): Category[] {
  const category = categories.find(({ id }) => id === categoryId);
  return category
    ? [...getCategoryPath(categories, category.parentId), category]
    : [];
}

/** Returns the root categories, then the largest others that have a picture of their own. */
export function pickFeaturedCategories(
  categories: Category[],
  maxCount: number,
): Category[] {
  const roots = listChildCategories(categories, null);
  const others = categories
    .filter(
      ({ parentId, image }) =>
        parentId !== null && !roots.some(root => root.image === image),
    )
    .sort((first, second) => second.productCount - first.productCount);
  return [...roots, ...others].slice(0, maxCount);
}

export interface CategoryNode {
  category: Category;
  depth: number;
}

export interface CategoryBranch {
  /** Null for the branch that collects the root categories without children. */
  root: Category | null;
  nodes: CategoryNode[];
}

function listDescendants(
  categories: Category[],
  parentId: string,
  depth = 0,
): CategoryNode[] {
  return listChildCategories(categories, parentId).flatMap(category => [
    { category, depth },
    ...listDescendants(categories, category.id, depth + 1),
  ]);
}

export function listCategoryBranches(categories: Category[]): CategoryBranch[] {
  const branches = listChildCategories(categories, null).map(root => ({
    root,
    nodes: listDescendants(categories, root.id),
  }));
  const childlessRoots = branches
    .filter(({ nodes }) => nodes.length === 0)
    .map(({ root }) => ({ category: root, depth: 0 }));
  return [...branches, { root: null, nodes: childlessRoots }].filter(
    ({ nodes }) => nodes.length > 0,
  );
}
