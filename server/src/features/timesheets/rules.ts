import { differingFields, fieldsOf, pick, refuseOverwriting } from '@crew/core/edits';
import { DEFAULT_RULES } from '@crew/core/timesheets/overtime';
import { RULE_FIELDS, type TimeRules, type TimeRulesPatch } from '@crew/core/timesheets/sheet-schemas';
import type { Actor } from '../../access/actor';
import { publishToOrganisation } from '../../realtime/publish';
import type { Db, Tx } from '../../store/store';

const FIELDS = fieldsOf(RULE_FIELDS);

export async function readRules(db: Db, orgId: string): Promise<TimeRules> {
  const rules = db.selectFrom('timeRules').select(FIELDS).where('orgId', '=', orgId);
  return (await rules.executeTakeFirst()) ?? DEFAULT_RULES;
}

export async function saveRules(tx: Tx, { orgId }: Actor, patch: TimeRulesPatch): Promise<TimeRules> {
  // Makes the row if it is missing, and holds it either way.
  const rules = await tx.db
    .insertInto('timeRules')
    .values({ ...DEFAULT_RULES, orgId })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ orgId }))
    .returning(FIELDS)
    .executeTakeFirstOrThrow();
  refuseOverwriting(RULE_FIELDS, rules, patch);
  const saved = { ...rules, ...pick(patch, differingFields(FIELDS, rules, patch)) };
  await tx.db.updateTable('timeRules').set(saved).where('orgId', '=', orgId).execute();
  publishToOrganisation(tx, { orgId }, ['time-entries']);
  return saved;
}
