import { capitalizeText } from '../../src/common/text.ts';
import { METRICS, type Metric } from '../../src/content/metrics.ts';
import type {
  CoachReply,
  FoodFacts,
  PlanItemFacts,
  ReplyRequest,
  SupplementFacts,
} from '../../src/modules/coach/coachModel.ts';

const MAX_LIST_LENGTH = 3;
const ASK_CLINICIAN = '**Ask your clinician first.**';
interface SymptomTopic {
  pattern: RegExp;
  metric?: Metric;
  opening: string;
  tips: string[];
}

const SYMPTOM_TOPICS: SymptomTopic[] = [
  {
    pattern: /bloat/i,
    metric: 'bloating',
    opening:
      '**Bloating** often builds through the day as meals and gas add up.',
    tips: ['Eat slowly, sitting down.', 'Walk for 10 minutes after dinner.'],
  },
  {
    pattern: /\b(gas|gassy|wind|burp)/i,
    metric: 'gas',
    opening:
      '**Gas** mostly comes from swallowed air and from food that ferments.',
    tips: ['Take your time over meals.', 'Add fiber a little at a time.'],
  },
  {
    pattern: /constipat|hard stool|stools? (is|are) hard/i,
    opening: '**Constipation** tends to ease with a steady routine.',
    tips: [
      'Leave unhurried time for the toilet after breakfast.',
      'Move a little every day.',
    ],
  },
  {
    pattern: /diarrh|loose|watery/i,
    opening: '**Loose stools** often follow rich meals, caffeine or stress.',
    tips: [
      'Keep your fluids up.',
      'See a doctor if it lasts more than a few days.',
    ],
  },
  {
    pattern: /heartburn|reflux/i,
    opening: '**Heartburn** is more likely after large or late meals.',
    tips: ['Finish eating 3 hours before bed.', 'Stay upright after meals.'],
  },
  {
    pattern: /cramp|pain|ache/i,
    metric: 'pain',
    opening: 'Mild **cramps** often settle with warmth and rest.',
    tips: [
      'Breathe slowly into your belly for 5 minutes.',
      'See a doctor if the pain is strong or new.',
    ],
  },
  {
    pattern: /nause|queasy/i,
    opening:
      'Mild **nausea** is often worse on a very empty or very full stomach.',
    tips: ['Eat little and often.', 'Sip fluids between meals.'],
  },
  {
    pattern: /stress|sleep|tired|energy/i,
    metric: 'energy',
    opening: '**Stress and short sleep** can make your gut more sensitive.',
    tips: [
      'Keep the same wake time every day.',
      'Take a few slow breaths before you eat.',
    ],
  },
];

function joinParagraphs(paragraphs: (string | null | false)[]) {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatBullets(lines: (string | null | false)[]) {
  return lines
    .filter(Boolean)
    .map(line => `- ${line}`)
    .join('\n');
}

function describeVerdict({ name, verdict, basis }: FoodFacts) {
  if (verdict === 'trigger' && (basis === 'allergy' || basis === 'hazard')) {
    return `Please **avoid ${name}**.`;
  }
  return {
    fine: `You are **likely fine** with ${name}.`,
    caution: `It is worth **going slow** with ${name}.`,
    trigger: `I would count ${name} as a **likely trigger** for you.`,
  }[verdict];
}

function describeFood(food: FoodFacts) {
  return joinParagraphs([
    `${describeVerdict(food)} ${food.personalReason}`,
    food.reason,
    formatBullets([
      food.portion && `A gentler portion: ${food.portion.toLowerCase()}`,
      ...food.swaps.slice(0, 2).map(swap => `Try **${swap.toLowerCase()}**`),
    ]),
    food.dietNote,
    food.clinicianNote,
  ]);
}

function describePlanItem(item: PlanItemFacts) {
  return joinParagraphs([
    `**${item.title}** is in your plan. ${item.reason}`,
    formatBullets([
      `**How:** ${item.instructions}`,
      `**What to expect:** ${item.expectation}`,
    ]),
    item.requiresClinician && ASK_CLINICIAN,
  ]);
}

function describeSupplement({
  name,
  cautionCheck,
  planItem,
  exclusionReason,
}: SupplementFacts) {
  if (planItem !== null) {
    return describePlanItem(planItem);
  }
  if (exclusionReason !== null) {
    return `**We left ${name} out of your plan.** ${exclusionReason}`;
  }
  return joinParagraphs([
    `**${capitalizeText(name)} is not in your plan right now.**`,
    cautionCheck.status === 'caution'
      ? cautionCheck.message
      : 'One change at a time makes it easier to see what helps. A pharmacist can tell you whether it suits you.',
  ]);
}

function describeMetric({ trend }: ReplyRequest, metric: Metric) {
  const { mean, previousMean } = trend.metrics[metric];
  const comparison =
    previousMean === null ? '' : `, after ${previousMean} the week before`;
  return (
    mean !== null &&
    `Your ${metric} averaged **${mean}** out of 10${comparison}.`
  );
}

function describeTrend(request: ReplyRequest) {
  if (request.trend.checkInCount === 0) {
    return 'You have no check-ins from the last 7 days. After **three or more**, I can tell you how things are moving.';
  }
  return joinParagraphs([
    `You checked in on **${request.trend.checkInCount} of the last 7 days**.`,
    formatBullets(METRICS.map(metric => describeMetric(request, metric))),
  ]);
}

function describePlan({ plan }: ReplyRequest) {
  const habits = plan.items.filter(item => item.kind !== 'supplement');
  return joinParagraphs([
    `You are on **${plan.dayLabel}**. These matter most right now:`,
    formatBullets(
      habits
        .slice(0, MAX_LIST_LENGTH)
        .map(item => `**${item.title}:** ${item.amount}`),
    ),
  ]);
}

function describeNamedItems(
  { foods, supplements, plan }: ReplyRequest,
  text: string,
) {
  const [supplement] = supplements;
  const [food, secondFood] = foods;
  const planItem = plan.items.find(item =>
    text.toLowerCase().includes(item.title.toLowerCase()),
  );
  if (planItem !== undefined) {
    return describePlanItem(planItem);
  }
  // Garlic and ginger are in both catalogs.
  if (
    supplement !== undefined &&
    (food === undefined || /tak(e|ing)|supplement|capsule|pill/i.test(text))
  ) {
    return describeSupplement(supplement);
  }
  if (secondFood !== undefined) {
    return formatBullets(
      foods
        .slice(0, MAX_LIST_LENGTH)
        .map(facts => `${describeVerdict(facts)} ${facts.personalReason}`),
    );
  }
  return food && describeFood(food);
}

function describeTopic(request: ReplyRequest, text: string) {
  if (/do i have|diagnos|what.s wrong with me/i.test(text)) {
    return 'I cannot tell you what is behind your symptoms, but **a doctor can find out**. Your check-ins make a useful record to bring along.';
  }
  if (/forgot|missed|double up/i.test(text)) {
    return 'A missed day is fine. **Do not double up:** take the usual amount next time.';
  }
  const topic = SYMPTOM_TOPICS.find(({ pattern }) => pattern.test(text));
  if (topic !== undefined) {
    return joinParagraphs([
      topic.opening,
      topic.metric !== undefined && describeMetric(request, topic.metric),
      formatBullets(topic.tips),
    ]);
  }
  if (/\beat\b|breakfast|lunch|dinner|snack/i.test(text)) {
    return 'Keep it **simple and unhurried**, built on foods that already sit well with you. Name one that you are unsure of, and we can look at it together.';
  }
  if (/progress|trend|doing|going|check-in/i.test(text)) {
    return describeTrend(request);
  }
  if (/plan|focus|week|today|start|next/i.test(text)) {
    return describePlan(request);
  }
  if (/thank/i.test(text)) {
    return 'You are welcome. Small, steady steps count.';
  }
  return joinParagraphs([
    'I am here for your gut questions. You can ask me about:',
    formatBullets([
      '**A food** you are unsure of',
      '**A supplement** and when to take it',
      '**A symptom**, or how your week is going',
    ]),
  ]);
}

/** Picks a reply by the topic of the last message, and fills it from `request`. */
export function buildCannedReply(request: ReplyRequest): CoachReply {
  const text = request.messages.at(-1)?.text ?? '';
  const level = request.doctorNotice?.level;
  if (level === 'emergency') {
    return {
      urgency: 'none',
      text: '**Please get that help now.** Everything else can wait.',
    };
  }
  if (level === 'doctor' || /tell (my|the) doctor/i.test(text)) {
    return {
      urgency: 'none',
      text: joinParagraphs([
        'When you see your doctor, it helps to tell them:',
        formatBullets([
          '**When it started** and how often it happens',
          '**What you take**, including supplements',
        ]),
      ]),
    };
  }
  return {
    urgency: 'none',
    text: describeNamedItems(request, text) ?? describeTopic(request, text),
  };
}
