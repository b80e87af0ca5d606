import { isDeepStrictEqual } from 'node:util';
import { min } from 'date-fns/min';
import { ApiError } from '../../common/errors.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { RedFlagKey } from '../../content/redFlags.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import { selectAccount, updateUser } from '../account/account.repository.ts';
import { mergeSafetyAnswers } from './answerMerge.ts';
import {
  insertIntake,
  findCurrentIntake,
  selectIntakes,
  selectSubmittedAnswers,
  updatePlanAnswers,
  type CurrentIntake,
  type StoredIntake,
} from './intake.repository.ts';
import type { IntakeClaim, SavedIntake } from './intake.schemas.ts';
import { buildIntakeResult } from './intakeResult.ts';
import { listRedFlags } from './redFlags.ts';

export function createIntakeRequiredError(): ApiError {
  return new ApiError(
    'intake_required',
    'Answer a few questions first, so we can build your plan.',
  );
}

export async function getCurrentIntake(
  context: UserContext,
): Promise<CurrentIntake> {
  const intake = await findCurrentIntake(context);
  if (intake === null) {
    throw createIntakeRequiredError();
  }
  return intake;
}

export async function getSavedIntake(
  context: UserContext,
): Promise<SavedIntake> {
  const { id, completedAt, answers } = await getCurrentIntake(context);
  return {
    id,
    completedAt: completedAt.toISOString(),
    answers,
    result: buildIntakeResult(answers),
  };
}

/** Lists every intake with its answers as submitted, oldest first. */
export async function listIntakes(
  context: UserContext,
): Promise<(StoredIntake & { redFlags: RedFlagKey[] })[]> {
  const intakes = await selectIntakes(context);
  return intakes.map(intake => ({
    ...intake,
    redFlags: listRedFlags(intake.answers),
  }));
}

/** Stores the first consent only. A time in the future comes from a wrong device clock. */
async function recordConsent(
  context: UserContext,
  consentAt: string | Date = context.now,
): Promise<void> {
  const account = await selectAccount(context);
  if (account.consentAt === null) {
    await updateUser(context, { consentAt: min([consentAt, context.now]) });
  }
}

async function storeIntake(
  context: UserContext,
  claim: IntakeClaim,
): Promise<void> {
  const keptIntake =
    claim.planChoice === 'keep' ? await findCurrentIntake(context) : null;
  await insertIntake(context, {
    id: claim.id,
    completedAt: context.now,
    answers: claim.answers,
    deviceId: claim.deviceId ?? null,
    maxStepShown: claim.maxStepShown ?? null,
    isPlanStart: keptIntake === null,
  });
  if (keptIntake !== null) {
    await updatePlanAnswers(
      context,
      keptIntake.id,
      mergeSafetyAnswers(keptIntake.answers, claim.answers),
    );
  }
}

/** Stores `claim` once. Reusing its `id` for other answers is a conflict, since ignoring them could drop a red flag. */
export function claimIntake(
  context: UserContext,
  claim: IntakeClaim,
): Promise<SavedIntake> {
  return runWithUserLock(context, async lockedContext => {
    const storedAnswers = await selectSubmittedAnswers(lockedContext, claim.id);
    if (storedAnswers === null) {
      await storeIntake(lockedContext, claim);
      await recordConsent(lockedContext, claim.consentAt);
    } else if (!isDeepStrictEqual(storedAnswers, claim.answers)) {
      throw new ApiError(
        'conflict',
        'An earlier version of these answers is already saved. Redo the intake in Settings to change them.',
      );
    }
    return getSavedIntake(lockedContext);
  });
}
