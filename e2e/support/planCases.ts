/** Intake answers, and the check-in scores for each plan day. */
export const PLAN_CASES = {
  constipation: {
    answers: {
      symptoms: ['bloating', 'constipation'],
      bloating: 7,
      gas: 5,
      stoolPattern: 'hard',
      symptomTiming: ['evening'],
      suspectedFoods: ['onion_garlic'],
      lifestyleFactors: ['low_fluids', 'low_activity'],
      triedRemedies: ['probiotics', 'inulin', 'magnesium'],
      worseningRemedies: ['inulin'],
      completedTrials: ['probiotics', 'magnesium'],
    },
    getScores: planDay => ({
      bloating: Math.max(2, 7 - Math.ceil(planDay / 10)) + (planDay % 2),
      gas: 4,
      pain: 2,
      stoolType: planDay < 12 ? 2 : 4,
    }),
  },
  stress: {
    answers: {
      symptoms: ['loose_stools', 'cramps'],
      bloating: 3,
      pain: 5,
      stoolPattern: 'loose',
      symptomTiming: ['morning', 'under_stress'],
      stressLevel: 8,
      suspectedFoods: ['dairy'],
      lifestyleFactors: ['high_caffeine', 'short_sleep'],
      triedRemedies: ['peppermint_oil'],
      helpfulRemedies: ['peppermint_oil'],
    },
    getScores: planDay => ({
      bloating: 3,
      gas: 3,
      pain: planDay % 3 === 0 ? 7 : 5,
      stoolType: 6,
      tags: planDay % 3 === 0 ? ['stress'] : [],
    }),
  },
  reflux: {
    answers: {
      symptoms: ['bloating', 'heartburn'],
      bloating: 5,
      ageBand: 'over_50',
      symptomTiming: ['after_meals', 'evening'],
      conditions: ['reflux_disease'],
      prescriptionMedications: ['anticoagulant'],
      suspectedFoods: ['fatty', 'spicy'],
      lifestyleFactors: ['late_meals', 'alcohol'],
      triedRemedies: ['ginger'],
      helpfulRemedies: ['ginger'],
    },
    getScores: planDay => ({
      bloating: planDay < 20 ? 5 : 3,
      gas: 2,
      pain: 2,
      stoolType: 4,
    }),
  },
};
