import { z } from 'zod';
import { doctorNoticeSchema, pictureKeySchema } from '../../common/schemas.ts';
import { QUESTIONS } from '../../content/questions.ts';
import { SCORE_KEYS } from '../../content/scoreScales.ts';

const questionKeySchema = z
  .enum(QUESTIONS.map(question => question.key))
  .meta({ id: 'QuestionKey' });

export const scoreKeySchema = z.enum(SCORE_KEYS).meta({ id: 'IntakeScoreKey' });

const questionOptionSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    description: z.string().nullable(),
    pictureKey: pictureKeySchema,
    notice: doctorNoticeSchema
      .nullable()
      .describe(
        'Shown when the option is chosen and `noticeCondition` is null or met.',
      ),
    noticeCondition: z
      .object({ questionKey: questionKeySchema, optionKey: z.string() })
      .meta({ id: 'NoticeCondition' })
      .nullable()
      .describe('Met when the answer to `questionKey` is `optionKey`.'),
    exit: z
      .object({ title: z.string(), message: z.string() })
      .meta({ id: 'IntakeExit' })
      .nullable()
      .describe(
        'Choosing the option ends the intake with this text and erases the draft.',
      ),
  })
  .meta({ id: 'QuestionOption' });

const questionTextSchema = z.object({
  sectionTitle: z.string(),
  title: z.string(),
  hint: z.string(),
  whyWeAsk: z.string().nullable(),
});

const choiceQuestionSchema = questionTextSchema
  .extend({
    key: questionKeySchema,
    type: z.enum(['single', 'multi']),
    options: z.array(questionOptionSchema),
    noneLabel: z
      .string()
      .nullable()
      .describe(
        'The exclusive choice that is stored as an empty list. Null when an option is required.',
      ),
    optionsFrom: questionKeySchema
      .nullable()
      .describe(
        'Offer only the options chosen in this question. With no option left, skip the step.',
      ),
    optionsExcludedBy: z
      .array(questionKeySchema)
      .describe('Hide the options chosen in these questions.'),
    combinedNotice: doctorNoticeSchema
      .nullable()
      .describe(
        'Replaces the notices of the chosen options when there are several.',
      ),
  })
  .meta({ id: 'ChoiceQuestion' });

const sliderStepSchema = z
  .object({
    value: z.int(),
    label: z.string(),
    notice: doctorNoticeSchema.nullable(),
  })
  .meta({ id: 'SliderStep' });

const sliderQuestionSchema = questionTextSchema
  .extend({
    key: scoreKeySchema,
    type: z.literal('slider'),
    pictureKey: pictureKeySchema,
    steps: z
      .array(sliderStepSchema)
      .describe('Indexed by value, from 0 to 10.'),
  })
  .meta({ id: 'SliderQuestion' });

const textQuestionSchema = questionTextSchema
  .extend({
    key: z.literal('goalText'),
    type: z.literal('text'),
    placeholder: z.string(),
    suggestions: z.array(
      z
        .object({ label: z.string(), pictureKey: pictureKeySchema })
        .meta({ id: 'TextSuggestion' }),
    ),
    maxLength: z.int(),
  })
  .meta({ id: 'TextQuestion' });

const questionSchema = z
  .discriminatedUnion('type', [
    choiceQuestionSchema,
    sliderQuestionSchema,
    textQuestionSchema,
  ])
  .meta({ id: 'Question' });

export const questionnaireSchema = z
  .object({ questions: z.array(questionSchema) })
  .meta({ id: 'Questionnaire' });

export type QuestionOption = z.infer<typeof questionOptionSchema>;
export type SliderStep = z.infer<typeof sliderStepSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Questionnaire = z.infer<typeof questionnaireSchema>;
