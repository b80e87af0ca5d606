import type {
  IntakeAnswers,
  Remedy,
  RemedyOutcome,
} from '../../content/intakeAnswers.ts';

/** Returns the outcome of `remedy`, which must be one of `answers.triedRemedies`. */
export function getRemedyOutcome(
  answers: IntakeAnswers,
  remedy: Remedy,
): RemedyOutcome {
  if (answers.worseningRemedies.includes(remedy)) {
    return 'worsened';
  }
  if (answers.helpfulRemedies.includes(remedy)) {
    return 'helped';
  }
  return answers.completedTrials.includes(remedy)
    ? 'no_effect'
    : 'stopped_early';
}

/** Lists the remedies that made things worse or did nothing in a completed trial. */
export function listFailedRemedies(answers: IntakeAnswers): Remedy[] {
  return answers.triedRemedies.filter(remedy => {
    const outcome = getRemedyOutcome(answers, remedy);
    return outcome === 'worsened' || outcome === 'no_effect';
  });
}
