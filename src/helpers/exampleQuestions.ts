import type { IntakeAnswers } from '../types/api.generated';

const SYMPTOM_QUESTIONS: Record<IntakeAnswers['symptoms'][number], string> = {
  bloating: 'What could ease my bloating?',
  gas: 'Which foods tend to cause gas?',
  constipation: 'How can I get more regular?',
  loose_stools: 'What helps with loose stools?',
  heartburn: 'What could ease my heartburn?',
  cramps: 'What can soothe my cramps?',
  nausea: 'What can I eat when I feel queasy?',
};

const FOOD_QUESTIONS: Record<IntakeAnswers['suspectedFoods'][number], string> =
  {
    dairy: 'Do I have to give up all dairy?',
    wheat: 'Is sourdough easier than other bread?',
    onion_garlic: 'What can I use instead of garlic?',
    legumes: 'Which beans are the gentlest?',
    fruit: 'Which fruits are the gentlest?',
    sweeteners: 'Which sweeteners should I watch?',
    fatty: 'Why do rich meals sit so heavily?',
    spicy: 'Can I still enjoy spicy food?',
  };

/** Returns a symptom, a food and a supplement question that fit `answers`. */
export function listExampleQuestions({
  symptoms: [symptom],
  suspectedFoods: [suspectedFood],
  triedRemedies,
}: IntakeAnswers): string[] {
  return [
    symptom ? SYMPTOM_QUESTIONS[symptom] : 'Where should I start?',
    suspectedFood
      ? FOOD_QUESTIONS[suspectedFood]
      : 'How do I find my food triggers?',
    triedRemedies.length > 0
      ? 'After what I have tried, what is next?'
      : 'Do I need a supplement at all?',
  ];
}
