import type { FastifyRequest } from 'fastify';
import { noContentSchema } from '../../common/schemas.ts';
import type { RouteModule } from '../../dependencies.ts';
import {
  completeExchange,
  listChatPage,
  listStarterQuestions,
  storeMessage,
} from './chat.service.ts';
import {
  chatMessageListSchema,
  chatPageQuerySchema,
  chatRequestSchema,
  coachMemorySchema,
  starterQuestionListSchema,
  type ChatMessage,
} from './coach.schemas.ts';
import {
  clearMemoryNote,
  findMemoryNote,
  refreshMemoryNote,
} from './memory.service.ts';
import { SingleFlight } from './singleFlight.ts';

export const coachRoutes: RouteModule = (app, { coachModel }) => {
  const replyTasks = new SingleFlight<ChatMessage[]>();
  const memoryTasks = new SingleFlight<void>();

  function startMemoryRefresh({ userContext, log }: FastifyRequest): void {
    memoryTasks
      .runTask(userContext.userId, () =>
        refreshMemoryNote(userContext, coachModel),
      )
      .catch((error: unknown) =>
        log.warn({ err: error }, 'Memory note refresh failed'),
      );
  }

  app.addHook('onClose', async () => {
    // A reply outlives its connection when the app disconnects.
    await replyTasks.waitForTasks();
    await memoryTasks.waitForTasks();
  });

  app.post(
    '/chat',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Send a message to the coach',
        description:
          'The message and its doctor-first reply stay in the thread when the answer is 429 or 503.',
        body: chatRequestSchema,
        response: { 200: chatMessageListSchema },
      },
    },
    async request => {
      const context = request.userContext;
      const exchange = await storeMessage(context, request.body);
      const messages = await replyTasks.runTask(
        `${context.userId}/${exchange.number}`,
        () => completeExchange(context, coachModel, exchange),
      );
      startMemoryRefresh(request);
      return { messages };
    },
  );

  app.get(
    '/chat',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Get a page of the thread',
        querystring: chatPageQuerySchema,
        response: { 200: chatMessageListSchema },
      },
    },
    async request => ({
      messages: await listChatPage(request.userContext, request.query.before),
    }),
  );

  app.get(
    '/chat/starters',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'List personal starter questions',
        response: { 200: starterQuestionListSchema },
      },
    },
    async request => ({
      questions: await listStarterQuestions(request.userContext),
    }),
  );

  app.get(
    '/chat/memory',
    {
      config: { access: 'member' },
      schema: {
        summary: "Get the coach's memory note",
        response: { 200: coachMemorySchema },
      },
    },
    async request => ({ note: await findMemoryNote(request.userContext) }),
  );

  app.delete(
    '/chat/memory',
    {
      config: { access: 'member' },
      schema: {
        summary: "Clear the coach's memory note",
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await clearMemoryNote(request.userContext);
      return reply.code(204).send();
    },
  );
};
