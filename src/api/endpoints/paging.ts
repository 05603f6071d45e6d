import type { z } from 'zod';

import { InventoryError } from '../../domain/inventoryError';
import type { HttpClient, QueryParameters } from '../httpClient';
import { listSchema, parseBody, parseReadableItems } from '../schemas/parsing';

const PAGE_SIZE = 500;
const MAX_ATTEMPT_COUNT = 3;

export interface Listing<Item> {
  items: Item[];
  skippedCount: number;
}

export interface Page<Item> {
  items: Item[];
  /** Also true for the first page after a restart, which invalidates the earlier pages. */
  isFirstPage: boolean;
  /** Records received so far, skipped ones included. */
  loadedCount: number;
  /** Equals `loadedCount` when the server reports no total. */
  totalCount: number;
}

export interface ListOptions<Item> {
  query?: QueryParameters;
  /** An error that it throws ends the listing. */
  onPage?: (page: Page<Item>) => void;
}

/** Resolves with `null` if the total changed, which shifts the offsets of later pages. */
async function fetchPagesOnce<Item>(
  client: HttpClient,
  path: string,
  schema: z.ZodType<Item>,
  { query, onPage }: ListOptions<Item>,
): Promise<Listing<Item> | null> {
  const items: Item[] = [];
  let offset = 0;
  let expectedTotalCount: number | null = null;
  for (;;) {
    const pageQuery = { ...query, sort: 'id:asc', limit: PAGE_SIZE, offset };
    const { body, totalCount } = await client.get(path, pageQuery);
    const isFirstPage = offset === 0;
    if (!isFirstPage && totalCount !== expectedTotalCount) return null;
    expectedTotalCount = totalCount;

    const records = parseBody(listSchema, body);
    const pageItems = parseReadableItems(schema, records);
    items.push(...pageItems);
    offset += records.length;
    onPage?.({
      items: pageItems,
      isFirstPage,
      loadedCount: offset,
      totalCount: totalCount ?? offset,
    });

    const hasNextPage = totalCount === null ? records.length === PAGE_SIZE : offset < totalCount;
    if (!hasNextPage || records.length === 0) return { items, skippedCount: offset - items.length };
  }
}

/** Loads a collection by ascending id, skipping records that do not match `schema`. */
export async function fetchAllPages<Item>(
  client: HttpClient,
  path: string,
  schema: z.ZodType<Item>,
  options: ListOptions<Item> = {},
): Promise<Listing<Item>> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const listing = await fetchPagesOnce(client, path, schema, options);
    if (listing) return listing;
  }
  throw new InventoryError(
    'server',
    `GET ${path}: x-total-count changed between pages in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}
