import { type CategoryNode, listSubtree } from '../../catalog/categoryTree';
import type { Definitions } from '../../catalog/Definitions';
import type { ProductRecord } from '../../catalog/queries';
import { type Attribute, AttributeTable } from './AttributeTable';
import { DocumentTable } from './DocumentTable';
import { analyzeField, FIELDS } from './fields';
import { InvertedIndex } from './InvertedIndex';
import { LabelIndex } from './LabelIndex';
import { countMatches, type MatchList } from './matchList';
import { indexSynonyms, type Synonyms } from './synonyms';
import { type Term, Vocabulary } from './Vocabulary';

const ALL_PRODUCTS_KEY = {};
const MIN_REMOVED_DOCUMENTS = 2000;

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

  constructor(definitions: Definitions) {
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
    this.postings.cache.clear();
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

  /** Whether removed documents outnumber the others. Their array entries and terms stay until compaction. */
  isFragmented(): boolean {
    return (
      this.postings.removedCount >
      Math.max(MIN_REMOVED_DOCUMENTS, this.documents.count / 2)
    );
  }

  /** The vocabulary keeps the terms of removed products and synonyms until compaction. */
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

  countProducts(): number {
    return this.documents.count - this.postings.removedCount;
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
    const nameOccurrences = analyzeField(this.vocabulary, FIELDS.name, [
      product.nameMn,
      product.nameEn,
    ]);
    const document = this.documents.addDocument(
      product,
      attributes.map(attribute => attribute.id),
      nameOccurrences.length,
    );
    this.postings.addField(document, nameOccurrences);
    for (const { occurrences } of attributes)
      this.postings.addField(document, occurrences);
    const [brand, category] = attributes;
    for (const key of [ALL_PRODUCTS_KEY, brand!, category!]) {
      this.postings.addPosting(key, document, 0, 0);
    }
  }
}
