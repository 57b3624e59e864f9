/** From the fewest readers to the most. Production managers read all three. */
export const AUDIENCES = ['party', 'crew', 'guests'] as const;
export type Audience = (typeof AUDIENCES)[number];

/** Whether someone who is one of `readers` may read it. */
export function isFor(readers: Audience, { audience }: { audience: Audience }): boolean {
  return AUDIENCES.indexOf(audience) >= AUDIENCES.indexOf(readers);
}
