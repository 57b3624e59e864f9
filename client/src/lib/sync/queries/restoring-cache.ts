import { matchQuery, QueryCache, type Query, type QueryFilters } from '@tanstack/react-query';

/**
 * A cache that builds each stored query when it is first looked for, so that a start parses only what it draws.
 * Every way of looking sees all that is stored.
 */
export class RestoringCache extends QueryCache {
  private readonly offers = new Map<string, () => void>();

  /** `build` adds the query with this hash to the cache, and is called at most once. */
  offer(queryHash: string, build: () => void): void {
    this.offers.set(queryHash, build);
  }

  withdrawOffers(): void {
    this.offers.clear();
  }

  override get<Found>(queryHash: string): Found | undefined {
    this.takeOffer(queryHash);
    return super.get(queryHash) as Found | undefined;
  }

  override getAll(): Query[] {
    return this.findAll();
  }

  override find<Found>(filters: QueryFilters): Found | undefined {
    return this.findAll({ exact: true, ...filters })[0] as Found | undefined;
  }

  override findAll(filters: QueryFilters = {}): Query[] {
    const [name] = filters.queryKey ?? [];
    // A hash is its key as JSON.
    const start = typeof name === 'string' ? `[${JSON.stringify(name)}` : '';
    for (const queryHash of this.offers.keys()) if (queryHash.startsWith(start)) this.takeOffer(queryHash);
    return super.getAll().filter((query) => matchQuery(filters, query));
  }

  private takeOffer(queryHash: string): void {
    const build = this.offers.get(queryHash);
    this.offers.delete(queryHash);
    build?.();
  }
}
