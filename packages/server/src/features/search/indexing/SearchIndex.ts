import { type CategoryNode, listSubtree } from '../../catalog/categoryTree';
import type { Definitions } from '../../catalog/Definitions';
import type { ProductRecord } from '../../catalog/queries';
import { type Attribute, AttributeTable } from './AttributeTable';
import { DocumentTable } from './DocumentTable';
import { analyzeField, FIELDS, mergeOccurrences } from './fields';
import { InvertedIndex } from './InvertedIndex';
import { LabelIndex } from './LabelIndex';
import { countMatches, type MatchList } from './matchList';
import { indexSynonyms, type Synonyms } from './synonyms';
import { type Term, Vocabulary } from './Vocabulary';

const ALL_PRODUCTS_KEY = {};
const MIN_FRAGMENTED_DOCUMENTS = 5000;

/** The in-memory index of the active products. Each update is synchronous and leaves it consistent. */
export class SearchIndex {
  readonly vocabulary = new Vocabulary();
  readonly postings = new InvertedIndex();
  readonly documents = new DocumentTable();
  readonly attributes: AttributeTable;
  /** The ranked words under each prefix that has any, filled on first use. */
  readonly completionsByPrefix = new Map<string, Term[]>();
  definitions!: Definitions;
  labelIndex!: LabelIndex;
  synonyms!: Synonyms;

  /** `initialCount` is the number of products that the caller is about to add in category order. */
  constructor(
    definitions: Definitions,
    private readonly initialCount = 0,
  ) {
    this.attributes = new AttributeTable(
      this.vocabulary,
      definitions,
      this.documents,
    );
    this.setDefinitions(definitions);
  }

  /** A product reflects the new definitions once it is set again. */
  setDefinitions(definitions: Definitions): void {
    this.definitions = definitions;
    this.completionsByPrefix.clear();
    this.attributes.setDefinitions(definitions);
    this.labelIndex = new LabelIndex(this.vocabulary, definitions);
    this.synonyms = indexSynonyms(this.vocabulary, definitions.synonymGroups);
  }

  /** Adds or updates a product. A change of price, rating or stock reindexes no text. */
  setProduct(product: ProductRecord): void {
    if (!product.active) return this.removeProduct(product.id);
    const attributes = this.attributes.resolveProduct(product);
    const document = this.documents.findDocument(product.id);
    if (
      document !== undefined &&
      this.hasSameText(document, product, attributes)
    ) {
      this.documents.updateDocument(document, product);
    } else {
      this.removeProduct(product.id);
      this.addDocument(product, attributes);
    }
  }

  removeProduct(productId: string): void {
    const document = this.documents.findDocument(productId);
    if (document === undefined) return;
    this.documents.removeDocument(document);
    this.postings.removeDocument(document);
    this.completionsByPrefix.clear();
  }

  /** Whether so many documents were appended or replaced that a rebuild would save memory and time. */
  isFragmented(): boolean {
    const appendedCount = this.documents.count - this.initialCount;
    return (
      appendedCount > Math.max(MIN_FRAGMENTED_DOCUMENTS, this.initialCount / 2)
    );
  }

  /** The vocabulary keeps the terms of removed products and synonyms until the next rebuild. */
  isInUse(term: Term): boolean {
    return (
      this.postings.countDocuments(term) > 0 ||
      this.synonyms.terms.has(term) ||
      this.isLabelTerm(term)
    );
  }

  isLabelTerm(term: Term): boolean {
    return this.labelIndex.postings.countDocuments(term) > 0;
  }

  getAllMatches(): MatchList {
    return this.postings.getMatches(ALL_PRODUCTS_KEY);
  }

  getBrandMatches(brandId: string): MatchList {
    return this.postings.getMatches(
      this.attributes.brands.attributesByValue.get(brandId),
    );
  }

  /** Excludes descendant categories. */
  getCategoryMatches(categoryId: string): MatchList {
    return this.postings.getMatches(
      this.attributes.categories.attributesByValue.get(categoryId),
    );
  }

  /** Includes descendant categories. */
  countCategoryProducts(category: CategoryNode): number {
    return listSubtree(category).reduce(
      (sum, { id }) => sum + countMatches(this.getCategoryMatches(id)),
      0,
    );
  }

  private hasSameText(
    document: number,
    product: ProductRecord,
    attributes: Attribute[],
  ): boolean {
    const { nameMn, nameEn } = this.documents.getProduct(document);
    const attributeIds = this.documents.getAttributeIds(document);
    return (
      nameMn === product.nameMn &&
      nameEn === product.nameEn &&
      attributeIds.length === attributes.length &&
      attributes.every(
        ({ id, firstCurrentDocument }, index) =>
          id === attributeIds[index] && document >= firstCurrentDocument,
      )
    );
  }

  private addDocument(product: ProductRecord, attributes: Attribute[]): void {
    this.completionsByPrefix.clear();
    const occurrences = analyzeField(this.vocabulary, FIELDS.name, [
      product.nameMn,
      product.nameEn,
    ]);
    const document = this.documents.addDocument(
      product,
      attributes.map(attribute => attribute.id),
      occurrences.size,
    );
    for (const attribute of attributes) {
      mergeOccurrences(occurrences, attribute.occurrences);
    }
    occurrences.forEach(({ positions, weight }, key) =>
      this.postings.addPosting(key, document, positions, weight),
    );
    const [brand, category] = attributes;
    for (const key of [ALL_PRODUCTS_KEY, brand!, category!]) {
      this.postings.addPosting(key, document, 0, 0);
    }
  }
}
