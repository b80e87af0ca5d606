import { z } from 'zod';
import {
  createTextSchema,
  doctorNoticeSchema,
  pictureKeySchema,
} from '../../common/schemas.ts';
import { isCatalogKey } from '../../content/foods/catalog.ts';
import { SYMPTOM_METRICS } from '../../content/metrics.ts';
import { FOOD_MARKINGS, FOOD_VERDICTS } from './verdictTypes.ts';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

const foodNameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  MIN_NAME_LENGTH,
  `Type at least ${MIN_NAME_LENGTH} characters.`,
);

const foodVerdictSchema = z.enum(FOOD_VERDICTS).meta({ id: 'FoodVerdict' });

const foodMarkingSchema = z.enum(FOOD_MARKINGS).meta({ id: 'FoodMarking' });

export const foodSummarySchema = z
  .object({ label: z.string(), pictureKey: pictureKeySchema })
  .meta({ id: 'FoodSummary' });

export const recentFoodSchema = foodSummarySchema
  .extend({ verdict: foodVerdictSchema })
  .meta({ id: 'RecentFood' });

export const foodExamplesSchema = z
  .object({
    categories: z.array(
      z
        .object({ key: z.string(), label: z.string() })
        .meta({ id: 'FoodCategory' }),
    ),
    foods: z.array(
      foodSummarySchema
        .extend({ key: z.string(), category: z.string() })
        .meta({ id: 'ExampleFood' }),
    ),
  })
  .meta({ id: 'FoodExamples' });

const foodResultSchema = recentFoodSchema
  .extend({
    foodKey: z.string(),
    isEstimate: z
      .boolean()
      .describe(
        "Whether the food's traits come from the model instead of the catalog.",
      ),
    isAllergen: z
      .boolean()
      .describe('Whether an allergy or celiac disease rules the food out.'),
    reason: z.string(),
    personalReason: z.string(),
    relatedMetrics: z.array(z.enum(SYMPTOM_METRICS)),
    portion: z.string().nullable(),
    swaps: z.array(foodSummarySchema),
    clinicianNote: z.string().nullable(),
    dietNote: z.string().nullable(),
    marking: foodMarkingSchema.nullable(),
    canMark: z.boolean(),
  })
  .meta({ id: 'FoodResult' });

export const foodQuerySchema = z
  .object({ food: foodNameSchema })
  .meta({ id: 'FoodQuery' });

export const foodCheckRequestSchema = foodQuerySchema
  .extend({
    isSpellingConfirmed: z
      .boolean()
      .optional()
      .describe('Estimates the food even when it looks like a typo.'),
  })
  .meta({ id: 'FoodCheckRequest' });

export const foodCheckResponseSchema = z
  .object({
    result: foodResultSchema
      .nullable()
      .describe('Null for a typo and for anything that is not a food.'),
    suggestions: z
      .array(foodSummarySchema)
      .describe('For a typo, the foods that it resembles.'),
    notice: doctorNoticeSchema.nullable(),
  })
  .meta({ id: 'FoodCheckResponse' });

export const foodMarkingUpdateSchema = z
  .object({
    foodKey: z.string().refine(isCatalogKey, 'We could not find that food.'),
    marking: foodMarkingSchema.nullable(),
  })
  .meta({ id: 'FoodMarkingUpdate' });

export type RecentFood = z.infer<typeof recentFoodSchema>;
export type FoodResult = z.infer<typeof foodResultSchema>;
export type FoodCheckRequest = z.infer<typeof foodCheckRequestSchema>;
export type FoodCheckResponse = z.infer<typeof foodCheckResponseSchema>;
export type FoodMarkingUpdate = z.infer<typeof foodMarkingUpdateSchema>;
