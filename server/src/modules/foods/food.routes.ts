import { z } from 'zod';
import { noContentSchema } from '../../common/schemas.ts';
import { FOOD_CATEGORIES } from '../../content/foods/catalog.ts';
import { EXAMPLE_FOODS } from '../../content/foods/exampleFoods.ts';
import type { RouteModule } from '../../dependencies.ts';
import {
  foodCheckRequestSchema,
  foodCheckResponseSchema,
  foodExamplesSchema,
  foodMarkingUpdateSchema,
  foodQuerySchema,
  foodSummarySchema,
  recentFoodSchema,
} from './food.schemas.ts';
import { checkFood, listRecentFoods, markFood } from './food.service.ts';
import { suggestFoods } from './suggestFoods.ts';

const EXAMPLE_CATEGORIES = Object.entries(FOOD_CATEGORIES)
  .filter(([key]) => EXAMPLE_FOODS.some(food => food.category === key))
  .map(([key, { label }]) => ({ key, label }));

// Food names travel in request bodies, because proxies log URLs.
export const foodRoutes: RouteModule = (app, { coachModel }) => {
  app.get(
    '/foods/examples',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'List the example foods',
        response: { 200: foodExamplesSchema },
      },
    },
    () => ({ categories: EXAMPLE_CATEGORIES, foods: EXAMPLE_FOODS }),
  );

  app.get(
    '/foods/recent',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'List recently checked foods',
        response: { 200: z.array(recentFoodSchema) },
      },
    },
    request => listRecentFoods(request.userContext),
  );

  app.post(
    '/foods/suggestions',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Suggest catalog foods for a partly typed name',
        body: foodQuerySchema,
        response: { 200: z.array(foodSummarySchema) },
      },
    },
    request => suggestFoods(request.body.food),
  );

  app.post(
    '/foods/check',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Judge a food for this user',
        body: foodCheckRequestSchema,
        response: { 200: foodCheckResponseSchema },
      },
    },
    request => checkFood(request.userContext, coachModel, request.body),
  );

  app.put(
    '/foods/marking',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: "Set or clear the user's own marking of a food",
        body: foodMarkingUpdateSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await markFood(request.userContext, request.body);
      return reply.code(204).send();
    },
  );
};
