import type { IntakeAnswers } from '../../content/intakeAnswers.ts';

export interface PlanItemDetails {
  interventionKey: string;
  kind: 'nutrition' | 'lifestyle' | 'supplement';
  title: string;
}

export interface ReviewDetails {
  title: string;
  summary: string;
}

export interface PlanState {
  answers: IntakeAnswers;
}
