import type { z } from 'zod';

import { InventoryError } from '../../domain/inventoryError';
import type { HttpClient, QueryParameters } from '../httpClient';
import { listSchema, parseBody, parseReadableItems } from '../schemas/parsing';

const PAGE_SIZE = 500;
const MAX_ATTEMPT_COUNT = 3;

export interface Listing<Item> {
  items: Item[];
  skippedCount: number;
  /** Includes skipped records. The number loaded so far when the server reports no total. */
  totalCount: number;
}

export interface ListOptions<Item> {
  query?: QueryParameters;
  /** Receives everything loaded so far. An error that it throws ends the listing. */
  onPage?: (listing: Listing<Item>) => void;
}

/** Resolves with `null` if the total changed, which shifts the offsets of later pages. */
async function fetchPagesOnce<Item>(
  client: HttpClient,
  path: string,
  schema: z.ZodType<Item>,
  { query, onPage }: ListOptions<Item>,
): Promise<Listing<Item> | null> {
  let items: Item[] = [];
  let offset = 0;
  let expectedTotalCount: number | null = null;
  for (;;) {
    const pageQuery = { ...query, sort: 'id:asc', limit: PAGE_SIZE, offset };
    const { body, totalCount } = await client.get(path, pageQuery);
    if (offset > 0 && totalCount !== expectedTotalCount) return null;
    expectedTotalCount = totalCount;

    const page = parseBody(listSchema, body);
    items = items.concat(parseReadableItems(schema, page));
    offset += page.length;
    const listing = {
      items,
      skippedCount: offset - items.length,
      totalCount: totalCount ?? offset,
    };
    onPage?.(listing);

    const hasNextPage = totalCount === null ? page.length === PAGE_SIZE : offset < totalCount;
    if (!hasNextPage || page.length === 0) return listing;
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
