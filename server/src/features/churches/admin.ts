import { churchPlanSchema } from '@salterio/core/contracts/accounts';
import { JOIN_CODE_LENGTH, MAX_CHURCH_NAME_LENGTH } from '@salterio/core/rules/churches';
import { InvalidArgumentError, Option } from 'commander';
import { eq, or, sql } from 'drizzle-orm';

import { churches, type ChurchRow } from './tables';
import type { Feature } from '../../context';
import type { Db } from '../../db/connect';
import { newShortCode } from '../../secrets';
import { SetupError } from '../../setup-error';
import { reportChange, userByEmail } from '../accounts/admin';
import { users } from '../accounts/tables';
import { setChurch } from '../plans/entitlements';

type Details = Pick<ChurchRow, 'name' | 'city' | 'plan'>;

const planOption = () => new Option('--plan <plan>').choices(churchPlanSchema.options);

function shortText(value: string): string {
  const text = value.trim();
  if (text && text.length <= MAX_CHURCH_NAME_LENGTH) return text;
  throw new InvalidArgumentError(`Give 1 to ${MAX_CHURCH_NAME_LENGTH} characters.`);
}

function printChurch({ id, name, city, plan, joinCode }: ChurchRow) {
  console.log(`${name} (${city}): plan ${plan}, join code ${joinCode}, id ${id}`);
}

/** Inside a transaction, the lock keeps anyone from joining until it ends. */
async function findChurch(db: Db, reference: string): Promise<ChurchRow> {
  const [church] = await db
    .select()
    .from(churches)
    .where(
      or(eq(churches.joinCode, reference.toUpperCase()), eq(sql`${churches.id}::text`, reference)),
    )
    .for('update');
  if (!church) throw new SetupError(`No church has the join code or id ${reference}.`);
  return church;
}

async function changeChurch(db: Db, reference: string, changes: Partial<ChurchRow>) {
  const { id } = await findChurch(db, reference);
  const [church] = await db.update(churches).set(changes).where(eq(churches.id, id)).returning();
  printChurch(church);
}

const membersOf = (db: Db, church: ChurchRow) =>
  db.select().from(users).where(eq(users.churchId, church.id)).orderBy(users.authSubject);

export const churchCommands: Feature['admin'] = (program, connect) => {
  const group = program
    .command('churches')
    .description('Manage churches; <church> is a join code or an id');

  group
    .command('create')
    .description('Create a church and print its join code')
    .argument('<name>', "the church's name", shortText)
    .argument('<city>', 'its city', shortText)
    .addOption(planOption().default('church'))
    .action(async (name: string, city: string, { plan }: Pick<Details, 'plan'>) => {
      const db = await connect();
      const joinCode = newShortCode(JOIN_CODE_LENGTH);
      const [church] = await db.insert(churches).values({ name, city, plan, joinCode }).returning();
      printChurch(church);
    });

  group
    .command('list')
    .description('Print every church with its join code')
    .action(async () => {
      const db = await connect();
      (await db.select().from(churches).orderBy(churches.name)).forEach(printChurch);
    });

  group
    .command('edit <church>')
    .description("Change a church's name, city or plan")
    .option('--name <name>', 'the new name', shortText)
    .option('--city <city>', 'the new city', shortText)
    .addOption(planOption())
    .action(async (reference: string, changes: Partial<Details>) => {
      if (Object.keys(changes).length === 0) throw new SetupError('Give --name, --city or --plan.');
      await changeChurch(await connect(), reference, changes);
    });

  group
    .command('new-code <church>')
    .description('Replace the join code; the members stay')
    .action(async (reference: string) =>
      changeChurch(await connect(), reference, { joinCode: newShortCode(JOIN_CODE_LENGTH) }),
    );

  group
    .command('members <church>')
    .description("Print a church's members")
    .action(async (reference: string) => {
      const db = await connect();
      for (const member of await membersOf(db, await findChurch(db, reference))) {
        console.log(`${member.authSubject}\t${member.displayName}`);
      }
    });

  group
    .command('remove-member <email>')
    .description('Take a user out of their church')
    .action(async (email: string) => {
      const db = await connect();
      const { id, churchId } = await userByEmail(db, email);
      if (!churchId) throw new SetupError(`${email} belongs to no church.`);
      await reportChange(db, await setChurch(db, id, null));
      console.log(`The join code still works. To replace it: churches new-code ${churchId}`);
    });

  group
    .command('delete <church>')
    .description('Delete a church; its members keep their accounts and songs')
    .action(async (reference: string) => {
      const db = await connect();
      await db.transaction(async (tx) => {
        const church = await findChurch(tx, reference);
        for (const { id } of await membersOf(tx, church)) {
          await reportChange(tx, await setChurch(tx, id, null));
        }
        await tx.delete(churches).where(eq(churches.id, church.id));
        console.log(`Deleted ${church.name}`);
      });
    });
};
