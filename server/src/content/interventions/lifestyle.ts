import { PHASE_KEYS } from '../phases.ts';
import {
  BLOATING,
  CONSTIPATION,
  GAS,
  LOOSE_STOOLS,
  PAIN,
  REFLUX,
  STRESS,
  UNDEREATING_RISKS,
} from './traits.ts';
import type { Intervention } from './types.ts';

export const SUPPLEMENT_WITHDRAWAL_KEY = 'supplement_withdrawal';

const THERAPY_ADVICE =
  'If stress keeps upsetting your gut, ask your clinician about gut-directed CBT or hypnotherapy.';

export const LIFESTYLE_INTERVENTIONS: Intervention[] = [
  {
    key: 'slow_eating',
    kind: 'lifestyle',
    title: 'One unhurried meal',
    pictureKey: 'turtle',
    phases: PHASE_KEYS,
    focusAreaKeys: ['slower_eating'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: [
          'lifestyle:fast_eating',
          'tag:ate_out',
          'timing:after_meals',
          'general',
        ],
        benefit:
          'Slowing down means less swallowed air and less work for your stomach.',
      },
    ],
    supportingTraits: BLOATING,
    contraindications: [],
    amount: '20 minutes for one meal',
    increasedAmount: '20 minutes for each of two meals',
    instructions:
      'Sit down away from your screen, chew well, and rest your fork between bites.',
    expectation: 'You may feel less full and burp less within two weeks.',
    stopAdvice: 'Forget the clock if timing meals makes you tense.',
    trialDays: 28,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'post_meal_walk',
    kind: 'lifestyle',
    title: 'Walk after dinner',
    pictureKey: 'running-shoe',
    phases: PHASE_KEYS,
    focusAreaKeys: ['movement', 'gas_reduction'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: [...BLOATING, ...GAS],
        benefit: 'A short walk moves gas along before it builds up.',
      },
      {
        traits: ['lifestyle:low_activity', 'general'],
        benefit:
          'An easy walk helps your stomach empty and keeps digestion moving.',
      },
    ],
    supportingTraits: [
      'timing:evening',
      'lifestyle:low_activity',
      'timing:after_meals',
    ],
    contraindications: [],
    amount: '10 minutes',
    increasedAmount: '15 minutes',
    slot: 'evening',
    instructions:
      'Head out soon after eating, at a pace where you can chat. If walking is hard, any gentle upright movement counts.',
    expectation: 'Evenings may feel easier within a week or two.',
    stopAdvice: 'Stop and get help if you have chest pain or feel faint.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'walking_trial',
  },
  {
    key: 'exercise',
    kind: 'lifestyle',
    title: 'Get moving',
    pictureKey: 'green-heart',
    phases: PHASE_KEYS,
    focusAreaKeys: ['movement'],
    targetMetric: 'stool',
    indications: [
      {
        traits: ['lifestyle:low_activity', ...CONSTIPATION],
        benefit:
          'Regular activity helps the bowel keep a steady pace, and often lifts energy too.',
      },
    ],
    supportingTraits: ['score:energy'],
    contraindications: [
      {
        traits: [
          'condition:heart_disease',
          'pregnancy:pregnant',
          'condition:eating_disorder',
          'warning:weight_loss',
        ],
        risk: 'A new exercise routine is one to plan with your clinician.',
      },
    ],
    amount: '20 minutes on most days',
    increasedAmount: '30 minutes on most days',
    instructions:
      'Walk briskly, cycle or swim. Keep it moderate and away from meals, since hard effort can bring on reflux or urgency.',
    expectation: 'The benefit builds slowly, over as long as 12 weeks.',
    stopAdvice: 'Stop and get help if you have chest pain or feel faint.',
    trialDays: 56,
    evidenceGrade: 'low',
    sourceKey: 'exercise_trial',
  },
  {
    key: 'diaphragmatic_breathing',
    kind: 'lifestyle',
    title: 'Belly breathing',
    pictureKey: 'lungs',
    phases: PHASE_KEYS,
    focusAreaKeys: ['stress', 'gas_reduction'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: STRESS,
        benefit:
          'Slow breathing quiets the nerves that link your brain and your gut.',
      },
      {
        traits: [...BLOATING, 'general'],
        benefit:
          'Breathing low and slow relaxes the diaphragm, which can ease pressure after meals.',
      },
    ],
    supportingTraits: ['timing:after_meals'],
    contraindications: [],
    amount: '5 minutes after a meal',
    increasedAmount: '10 minutes after a meal',
    instructions:
      'Sit with a hand on your belly. Breathe in for four counts so that your hand rises, then out for six.',
    expectation: `You may feel calmer right away. Gut changes take about four weeks. ${THERAPY_ADVICE}`,
    stopAdvice: 'Go back to normal breathing if you feel dizzy.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'aga_bloating',
  },
  {
    key: 'relaxation',
    kind: 'lifestyle',
    title: 'Evening wind-down',
    pictureKey: 'person-in-lotus-position',
    phases: PHASE_KEYS,
    focusAreaKeys: ['stress'],
    targetMetric: 'pain',
    indications: [
      {
        traits: [...STRESS, 'general'],
        benefit:
          'Tension makes the gut more sensitive, and a daily pause helps turn that down.',
      },
    ],
    supportingTraits: [
      'lifestyle:short_sleep',
      'timing:evening',
      ...LOOSE_STOOLS,
    ],
    contraindications: [],
    amount: '10 minutes',
    increasedAmount: '20 minutes',
    slot: 'evening',
    instructions:
      'Put your phone away. Stretch, take a bath, or tense and release each muscle from your feet up.',
    expectation: `The effect builds over four to eight weeks. ${THERAPY_ADVICE}`,
    stopAdvice:
      'Choose something active instead if being still brings up distress.',
    trialDays: 42,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'toilet_routine',
    kind: 'lifestyle',
    title: 'Morning bathroom time',
    pictureKey: 'alarm-clock',
    phases: PHASE_KEYS,
    focusAreaKeys: ['bowel_routine'],
    targetMetric: 'stool',
    indications: [
      {
        traits: [...CONSTIPATION, 'stool:mixed'],
        benefit:
          'The bowel is most active after breakfast, and a regular visit puts that to use.',
      },
    ],
    supportingTraits: ['timing:morning', 'tag:travel'],
    contraindications: [],
    amount: '5 minutes after breakfast',
    slot: 'morning',
    instructions:
      'Sit about 20 minutes after breakfast, without your phone. Do not strain. If nothing happens, try again tomorrow.',
    expectation: 'A rhythm often forms in two to three weeks.',
    stopAdvice: 'See a doctor if going is painful or you see blood.',
    trialDays: 28,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'toilet_footstool',
    kind: 'lifestyle',
    title: 'Feet up on a footstool',
    pictureKey: 'toilet',
    phases: PHASE_KEYS,
    focusAreaKeys: ['bowel_routine'],
    targetMetric: 'stool',
    indications: [
      {
        traits: CONSTIPATION,
        benefit:
          'Raising your knees on the toilet straightens the way out, so you strain less.',
      },
    ],
    contraindications: [],
    amount: 'Each time you go',
    instructions:
      'Rest your feet on a low, steady step so that your knees are above your hips, and lean forward.',
    expectation: 'Many people notice within a few visits.',
    stopAdvice: 'Stop if your hips or knees hurt.',
    skipIf: 'you are unsteady on your feet or have had hip surgery.',
    trialDays: 14,
    isOccasional: true,
    evidenceGrade: 'very_low',
    sourceKey: 'footstool_study',
  },
  {
    key: 'earlier_dinner',
    kind: 'lifestyle',
    title: 'An earlier dinner',
    pictureKey: 'hourglass-not-done',
    phases: PHASE_KEYS,
    focusAreaKeys: ['meal_rhythm', 'reflux_comfort'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: REFLUX,
        benefit:
          'Staying upright while your stomach empties lets gravity keep acid down.',
      },
      {
        traits: ['tag:late_meal', 'lifestyle:late_meals'],
        benefit:
          'Digestion slows at night, so an earlier meal has time to settle.',
      },
    ],
    supportingTraits: [
      'tag:late_meal',
      'lifestyle:late_meals',
      'timing:evening',
    ],
    contraindications: [
      {
        traits: ['medication:diabetes', 'condition:diabetes'],
        risk: 'A longer gap overnight can let blood sugar drop too low.',
      },
    ],
    amount: 'Finish 3 hours before bed',
    slot: 'evening',
    instructions:
      'Count back three hours from bedtime and aim to be done by then. On late days, make lunch the bigger meal.',
    expectation: 'Nights and mornings may feel better within two weeks.',
    stopAdvice: 'Have a small snack if hunger keeps you awake.',
    trialDays: 21,
    evidenceGrade: 'low',
    sourceKey: 'reflux_advice',
  },
  {
    key: 'bed_head_elevation',
    kind: 'lifestyle',
    title: 'Sleep on a slope',
    pictureKey: 'bed',
    phases: PHASE_KEYS,
    focusAreaKeys: ['reflux_comfort'],
    targetMetric: 'energy',
    indications: [
      {
        traits: REFLUX,
        benefit:
          'Raising the head of your bed makes it harder for acid to rise at night.',
      },
    ],
    supportingTraits: ['timing:morning', 'lifestyle:short_sleep'],
    contraindications: [],
    amount: '6 to 8 inches higher at the head',
    slot: 'evening',
    instructions:
      'Use bed risers or a wedge, and lie on your left side if you can. Stacked pillows bend you at the waist and do not work as well.',
    expectation: 'Night heartburn may ease over two to six weeks.',
    stopAdvice: 'Lower it if your back or neck aches.',
    skipIf: 'you have back pain that a slope makes worse.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'reflux_advice',
  },
  {
    key: 'regular_sleep',
    kind: 'lifestyle',
    title: 'A steady bedtime',
    pictureKey: 'crescent-moon',
    phases: PHASE_KEYS,
    focusAreaKeys: ['sleep'],
    targetMetric: 'energy',
    indications: [
      {
        traits: [
          'tag:poor_sleep',
          'lifestyle:short_sleep',
          'score:energy',
          'general',
        ],
        benefit:
          'The gut tends to be touchier after a short night, and steady hours help you rest.',
      },
    ],
    contraindications: [],
    amount: '7 to 9 hours in bed',
    slot: 'evening',
    instructions:
      'Keep the same wake time all week, and set a reminder to start getting ready eight and a half hours before it.',
    expectation: 'Energy usually changes first. Give it four weeks.',
    stopAdvice:
      'Talk with a doctor if you lie awake most nights or wake up gasping.',
    trialDays: 28,
    evidenceGrade: 'very_low',
    sourceKey: 'observational',
  },
  {
    key: 'heat_pack',
    kind: 'lifestyle',
    title: 'Warmth on your belly',
    pictureKey: 'relieved-face',
    phases: PHASE_KEYS,
    focusAreaKeys: ['cramp_relief'],
    targetMetric: 'pain',
    indications: [
      {
        traits: [...PAIN, 'tag:period', 'timing:around_period'],
        benefit:
          'Gentle heat relaxes tight muscle and can take the edge off an ache.',
      },
    ],
    contraindications: [
      {
        traits: ['pregnancy:pregnant'],
        risk: 'Belly pain in pregnancy needs a call to your care team, not heat.',
      },
      {
        traits: ['condition:diabetes', 'medication:diabetes'],
        risk: 'Diabetes can dull the skin’s sense of heat, which risks a burn.',
      },
    ],
    amount: '15 minutes',
    instructions:
      'Rest with a warm, wrapped heat pack on your belly. Never fall asleep with it on.',
    expectation: 'Any relief comes within minutes.',
    stopAdvice:
      'Get urgent care for pain that is sudden, severe or comes with a fever.',
    trialDays: 21,
    isOccasional: true,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'gentle_stretching',
    kind: 'lifestyle',
    title: 'Gentle stretches',
    pictureKey: 'butterfly',
    phases: PHASE_KEYS,
    focusAreaKeys: ['cramp_relief'],
    targetMetric: 'pain',
    indications: [
      {
        traits: PAIN,
        benefit:
          'Pain makes the belly tense up, and slow stretches help it let go.',
      },
      {
        traits: [...GAS, 'general'],
        benefit:
          'Slow stretches loosen a tense belly and help trapped gas move.',
      },
    ],
    supportingTraits: ['timing:morning'],
    contraindications: [],
    amount: '5 minutes',
    increasedAmount: '10 minutes',
    slot: 'morning',
    instructions:
      'Before breakfast, sit tall and slowly round and arch your back, then lean to each side. Breathe out as you move.',
    expectation: 'You may feel looser right away.',
    stopAdvice:
      'Stop any movement that hurts. Get urgent care for pain that is sudden or severe.',
    trialDays: 21,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'air_swallowing_reduction',
    kind: 'lifestyle',
    title: 'Swallow less air',
    pictureKey: 'dashing-away',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gas_reduction'],
    targetMetric: 'gas',
    indications: [
      {
        traits: GAS,
        benefit:
          'Some gas is simply swallowed air, and that part is easy to cut.',
      },
    ],
    supportingTraits: ['lifestyle:fast_eating'],
    contraindications: [],
    amount: 'No gum or straws',
    instructions:
      'Sip from a glass, skip the gum, and finish each bite before you talk.',
    expectation: 'Burping often eases within a week.',
    stopAdvice: 'Let it go if two weeks make no difference.',
    trialDays: 14,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'food_diary',
    kind: 'lifestyle',
    title: 'Jot down your meals',
    pictureKey: 'memo',
    phases: ['foundation', 'rebalance'],
    focusAreaKeys: ['food_triggers'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: [
          'food:onion_garlic',
          'food:wheat',
          'food:legumes',
          'food:fatty',
          'food:spicy',
          'food:sweeteners',
          'food:fruit',
          'food:dairy',
          'timing:after_meals',
          'general',
        ],
        benefit:
          'Two weeks of notes show which foods are worth testing, before you give anything up.',
      },
    ],
    contraindications: UNDEREATING_RISKS,
    amount: '2 minutes',
    slot: 'evening',
    instructions:
      'Add your main meals to the note in your check-in. Skip amounts and calories, and eat as you usually do.',
    expectation:
      'Look for foods that show up before several rough days, not just one.',
    stopAdvice: 'Stop if it makes you anxious about eating.',
    trialDays: 14,
    isTimeLimited: true,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: SUPPLEMENT_WITHDRAWAL_KEY,
    kind: 'lifestyle',
    title: 'A supplement break',
    pictureKey: 'balance-scale',
    phases: [],
    focusAreaKeys: [],
    targetMetric: 'bloating',
    indications: [],
    contraindications: [],
    amount: '2 weeks without it',
    instructions:
      'Leave this one supplement out and keep everything else the same. Never stop a prescribed medicine.',
    expectation:
      'If your check-ins hold steady, you can do without it. If they slip, it comes back.',
    stopAdvice: 'Start it again if your symptoms clearly return.',
    skipIf: 'your clinician asked you to keep taking it.',
    trialDays: 14,
    isTimeLimited: true,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
];
