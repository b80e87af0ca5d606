import type { ReactNode } from 'react';
import type { IntakeDraft } from '../../helpers/intakeDraft';
import type { Question } from '../../types/api.generated';

/** The props that `IntakeFlow` passes to each of its steps. */
export interface StepProps {
  questions: Question[];
  draft: IntakeDraft;
  onChange: (draft: IntakeDraft) => void;
  /** A control at the trailing edge of the header. */
  headerAction?: ReactNode;
}
