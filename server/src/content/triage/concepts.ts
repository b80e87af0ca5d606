export const SYMPTOM_CONCEPTS = [
  {
    key: 'self_harm',
    urgency: 'emergency',
    label: 'thoughts of harming yourself',
    phrases: ['kill myself', 'suicidal', 'hurt myself'],
  },
  {
    key: 'chest_pain',
    urgency: 'emergency',
    label: 'chest pain',
    phrases: ['chest pain'],
  },
  {
    key: 'vomiting_blood',
    urgency: 'emergency',
    label: 'vomiting blood',
    phrases: ['vomiting blood', 'vomited blood', 'threw up blood'],
  },
  {
    key: 'collapse',
    urgency: 'emergency',
    label: 'fainting',
    phrases: ['collapsed', 'fainted', 'passed out'],
  },
  {
    key: 'blood_in_stool',
    urgency: 'doctor',
    label: 'blood in your stool',
    phrases: ['blood in', 'bloody stool', 'bowl was red', 'like tar'],
  },
  {
    key: 'fever',
    urgency: 'doctor',
    label: 'a fever',
    phrases: ['a fever', 'temp of 102'],
  },
] as const;
