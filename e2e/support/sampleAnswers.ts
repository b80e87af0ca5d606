export const CONSTIPATION_ANSWERS = {
  symptoms: ['bloating', 'constipation'],
  bloating: 7,
  stoolPattern: 'hard',
  symptomTiming: ['evening'],
  suspectedFoods: ['onion_garlic'],
  lifestyleFactors: ['skipped_meals', 'late_meals', 'low_activity'],
  triedRemedies: ['probiotics', 'psyllium', 'inulin'],
  worseningRemedies: ['inulin'],
  completedTrials: ['probiotics'],
  goalText: 'Have dinner with friends and not think about my stomach',
};
