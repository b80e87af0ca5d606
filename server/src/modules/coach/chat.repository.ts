import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { chatExchanges } from '../../database/schema/coach.ts';
import type { ChatExchange } from './chatExchange.ts';

const MAX_INTEGER = 2 ** 31 - 1;

const getPageQuery = definePreparedQuery(database =>
  database
    .select({
      id: chatExchanges.id,
      number: chatExchanges.number,
      content: chatExchanges.content,
      createdAt: chatExchanges.createdAt,
    })
    .from(chatExchanges)
    .where(
      and(
        eq(chatExchanges.userId, sql.placeholder('userId')),
        lt(chatExchanges.number, sql.placeholder('beforeNumber')),
      ),
    )
    .orderBy(desc(chatExchanges.number))
    .limit(sql.placeholder('limit'))
    .prepare('select_chat_page'),
);

function decryptExchanges(
  { cipher }: UserContext,
  rows: Omit<typeof chatExchanges.$inferSelect, 'userId'>[],
): ChatExchange[] {
  return rows.map(({ id, number, content, createdAt }) => ({
    id,
    number,
    content: cipher.decrypt(content),
    createdAt,
  }));
}

/** Lists the last `limit` exchanges before `beforeNumber`, oldest first. */
export async function listLatestExchanges(
  context: UserContext,
  limit: number,
  beforeNumber = MAX_INTEGER,
): Promise<ChatExchange[]> {
  const { database, userId } = context;
  const rows = await getPageQuery(database).execute({
    userId,
    beforeNumber,
    limit,
  });
  return decryptExchanges(context, rows.reverse());
}

/** Lists the first `limit` exchanges after `afterNumber`, oldest first. */
export async function listExchangesAfter(
  context: UserContext,
  afterNumber: number,
  limit = MAX_INTEGER,
): Promise<ChatExchange[]> {
  const rows = await context.database
    .select()
    .from(chatExchanges)
    .where(
      and(
        eq(chatExchanges.userId, context.userId),
        gt(chatExchanges.number, afterNumber),
      ),
    )
    .orderBy(chatExchanges.number)
    .limit(limit);
  return decryptExchanges(context, rows);
}

/** Returns 0 for a user who has sent no message. */
export async function getLastExchangeNumber(
  context: UserContext,
): Promise<number> {
  const [exchange] = await listLatestExchanges(context, 1);
  return exchange?.number ?? 0;
}

export async function findExchange(
  context: UserContext,
  id: string,
): Promise<ChatExchange | null> {
  const rows = await context.database
    .select()
    .from(chatExchanges)
    .where(
      and(eq(chatExchanges.userId, context.userId), eq(chatExchanges.id, id)),
    );
  return decryptExchanges(context, rows)[0] ?? null;
}

export async function upsertExchange(
  { database, cipher, userId }: UserContext,
  exchange: ChatExchange,
): Promise<ChatExchange> {
  const content = cipher.encrypt(exchange.content);
  await database
    .insert(chatExchanges)
    .values({ ...exchange, userId, content })
    .onConflictDoUpdate({
      target: [chatExchanges.userId, chatExchanges.id],
      set: { content },
    });
  return exchange;
}
