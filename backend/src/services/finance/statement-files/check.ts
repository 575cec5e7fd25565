import {
  differenceKinds,
  type ColumnChoices,
  type Page,
  type PageQuery,
  type StatementDifference,
  type StatementFile,
  type StatementFileDetail,
} from '@delivery-ops/domain';
import { found } from '../../../core/errors';
import { digestOf } from '../../../core/secrets';
import type { Db } from '../../../database/database';
import { readPage } from '../../../database/paging';
import type { Context } from '../../../kernel/context';
import { refuseIfKeyUsed } from '../../../kernel/idempotency';
import { transactAsStaff, type Actor } from '../../../kernel/write';
import {
  findStatementFile,
  saveStatementFile,
  searchStatementFiles,
} from '../../../repositories/statements';
import { askProvider, openCases } from './cases';
import { findOurs, matchOperations } from './matching';
import { readOperations } from './operations';

/** Checking a file again replaces its result, and opens no case twice. */
export async function checkStatementFile(
  context: Context,
  actor: Actor,
  file: Buffer,
  { name, ...choices }: ColumnChoices & { name: string },
): Promise<StatementFileDetail> {
  await refuseIfKeyUsed(context, actor.requestKey);
  const contents = await readOperations(file, {
    currency: context.settings.currency,
    choices,
    findOurs: (references) => findOurs(context, references),
  });
  const { mismatches, ...matching } = await matchOperations(context, contents);

  // Every question comes before any case, so that a provider which is down leaves none half made.
  for (const ofKind of Object.values(mismatches))
    ofKind.listed = await askProvider(context, ofKind.listed);
  const differences: StatementDifference[] = [];
  for (const kind of differenceKinds)
    differences.push(...(await openCases(context, kind, mismatches[kind])));
  const differenceCount = Object.values(mismatches).reduce(
    (sum, { unlisted }) => sum + unlisted.count,
    differences.length,
  );

  const id = digestOf(file).slice(0, 22);
  const { unread, unreadRows } = contents;
  const result = { id, name, ...matching, differenceCount, differences, unread, unreadRows };
  return transactAsStaff(context, actor, async (write) => {
    await saveStatementFile(write.db, {
      ...result,
      checkedAt: write.now,
      checkedBy: write.staff.id,
    });
    write.audit({
      action: 'statementFile.check',
      entityType: 'statementFile',
      entityId: id,
      detail: `Checked the vendor's file ${name}: ${matching.matched} matched, ${differenceCount} different`,
    });
    return readStatementFile(write.db, id);
  });
}

export async function readStatementFile(db: Db, id: string): Promise<StatementFileDetail> {
  return found(await findStatementFile(db, { id }), 'statement file');
}

export function listStatementFiles(
  { database }: Context,
  query: PageQuery,
): Promise<Page<StatementFile>> {
  return readPage(query, 'checkedAt', (window) => searchStatementFiles(database.db, window));
}
