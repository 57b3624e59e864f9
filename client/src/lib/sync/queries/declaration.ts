import type { Changed, Subject } from '@crew/core/changes';
import type { QueryKey } from '@tanstack/react-query';

/** What a query depends on. It is plain data, and is stored with the query's copy. */
export type Declaration = {
  /** A published change to one of these makes it stale. */
  subjects: Subject[];
  /** The show that it belongs to. Changes to other shows pass it by, and it is forgotten with this one. */
  showId?: string;
  /** The tour's or group's thread that it belongs to, and is forgotten with. */
  threadId?: string;
  /** With `showId`: the subjects that make it stale whichever show they are about. */
  ofAnyShow?: Subject[];
  /** For a list across shows: the field in which each row names its show. It is forgotten with any of them. */
  showField?: 'id' | 'showId' | 'show.id';
  /** It takes long, and shows nothing that was typed, so a save does not wait for it. */
  lags?: true;
  /** Raise it when the data changes shape, and earlier copies are not read. Null keeps it off the device. */
  version: number | null;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Declaration;
  }
}

export interface DeclaredQuery {
  queryKey: QueryKey;
  meta: Declaration;
}

/** For what no published change affects, and the device does not keep. */
export const TRANSIENT: Declaration = { subjects: [], version: null };

/** Each later version has a key of its own, so that code never meets data of another shape. */
export function keyAtVersion(key: QueryKey, version: number | null): QueryKey {
  return version && version > 1 ? [...key, { version }] : key;
}

/** The key and declaration of a query, to spread into its options. Every query starts here. */
export function declareQuery(key: QueryKey, declaration: Declaration): DeclaredQuery {
  return { queryKey: keyAtVersion(key, declaration.version), meta: declaration };
}

export function dependsOn({ meta }: { meta?: Declaration }, { subject, showId }: Changed): boolean {
  if (!meta) return false;
  const isElsewhere = showId !== undefined && meta.showId !== undefined && meta.showId !== showId;
  return (meta.subjects.includes(subject) && !isElsewhere) || meta.ofAnyShow?.includes(subject) === true;
}
