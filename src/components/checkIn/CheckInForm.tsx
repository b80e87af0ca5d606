import type { ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { summarizeErrors } from '../../helpers/checkInForm';
import {
  addDaysToDate,
  formatDatePhrase,
  type IsoDate,
} from '../../helpers/dates';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { useCheckInForm } from '../../hooks/useCheckInForm';
import { Button } from '../common/Button';
import { FormExitGuard } from '../common/FormExitGuard';
import { InlineError } from '../common/InlineError';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { DateSwitch } from './DateSwitch';
import { MoodField } from './MoodField';
import { NoteField } from './NoteField';
import { ScoreCard } from './ScoreCard';
import { StoolField } from './StoolField';
import { TagField } from './TagField';

interface CheckInFormProps {
  initialDate: IsoDate;
  history: CheckInHistory;
}

export function CheckInForm({
  initialDate,
  history,
}: CheckInFormProps): ReactElement {
  const { today } = useLocalDay();
  const { form, date, loadDate, moveAnswers, submitForm } = useCheckInForm(
    initialDate,
    history,
  );
  const { control } = form;
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const datePhrase = formatDatePhrase(date, today);

  return (
    <Screen
      header={
        <StackHeader isModal>
          <DateSwitch
            date={date}
            history={history}
            isDirty={isDirty}
            onLoadDate={loadDate}
            onMoveAnswers={moveAnswers}
          />
        </StackHeader>
      }
      footer={
        <>
          <InlineError
            message={errors.root?.message ?? summarizeErrors(errors)}
          />
          <Button
            label="Save check-in"
            isBusy={isSubmitting || isSubmitSuccessful}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScoreCard
        control={control}
        previousCheckIn={findCheckIn(history, addDaysToDate(date, -1))}
        markerLabel={date === today ? 'Yesterday' : 'The day before'}
      />
      <MoodField control={control} />
      <StoolField control={control} datePhrase={datePhrase} />
      <TagField control={control} datePhrase={datePhrase} />
      <NoteField control={control} />
      <FormExitGuard
        isDirty={isDirty}
        isComplete={isSubmitSuccessful}
        message="The answers you just entered will be lost."
      />
    </Screen>
  );
}
