import type { UntypedDb } from './columns';

export async function up(_db: UntypedDb): Promise<void> {}
