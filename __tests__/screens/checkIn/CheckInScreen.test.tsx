import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ciphertextStorage } from '../../../src/storage/encryptedStorage';
import { pressButton, pressControl } from '../../support/screenActions';
import { renderToday } from '../../support/renderToday';
import {
  buildCheckIn,
  buildCheckInList,
  NOTE_NOTICE,
} from '../../support/trackingBuilders';

async function openCheckIn(handlers = {}, time = undefined) {
  const { listBodies, resumeAt } = await renderToday(handlers, time);
  await pressButton('Check in');

  async function saveCheckIn() {
    await pressButton('Save check-in');
    await waitFor(() => expect(listBodies('POST /checkins')).not.toEqual([]));
    return listBodies('POST /checkins')[0];
  }
  return { saveCheckIn, resumeAt };
}

async function setScore(label, score) {
  await fireEvent(screen.getByLabelText(label), 'change', score);
}

async function answerRequiredFields() {
  for (const label of ['Bloating', 'Gas', 'Pain', 'Energy']) {
    await setScore(label, 0);
  }
  await pressControl('radio', 'Good');
}

async function typeNote(note) {
  await fireEvent.changeText(screen.getByLabelText('Note'), note);
}

it('accepts a score of 0 as an answer', async () => {
  const { saveCheckIn } = await openCheckIn();
  await answerRequiredFields();

  expect(await saveCheckIn()).toMatchObject({
    bloating: 0,
    energy: 0,
    mood: 'good',
    stoolType: null,
    hasNoBowelMovement: false,
  });
});

it("does not preselect yesterday's scores", async () => {
  await openCheckIn({
    'GET /checkins': buildCheckInList([buildCheckIn({ date: '2027-01-14' })]),
  });
  await setScore('Gas', 2);

  await pressButton('Save check-in');

  expect(
    await screen.findByText('Still to answer: bloating, pain, energy, mood.'),
  ).toBeVisible();
});

it('replaces a stool type with "No bowel movement today"', async () => {
  const { saveCheckIn } = await openCheckIn();
  await answerRequiredFields();
  await pressControl('radio', 'Type 4: smooth and soft');

  await pressControl('checkbox', 'No bowel movement today');

  expect(await saveCheckIn()).toMatchObject({
    stoolType: null,
    hasNoBowelMovement: true,
  });
});

it.each([
  ['501 characters', 'a'.repeat(501), /500 characters or fewer/],
  ['a control character', 'ate\u0000out', /hidden character/],
])(
  'refuses a note with %s without clearing it',
  async (_name, note, expectedMessage) => {
    await openCheckIn();
    await answerRequiredFields();
    await typeNote(note);

    await pressButton('Save check-in');

    // Under the field and above the button.
    expect(screen.getAllByText(expectedMessage)).toHaveLength(2);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  },
);

it('stays open when the device cannot store the check-in', async () => {
  await openCheckIn();
  await answerRequiredFields();
  const setItem = jest
    .spyOn(ciphertextStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await pressButton('Save check-in');

  expect(
    await screen.findByText(/could not save this on your phone/),
  ).toBeVisible();
  setItem.mockRestore();
});

describe('warnings', () => {
  it("keeps a note's warning while an edit is unsent", async () => {
    const checkIn = buildCheckIn({
      note: 'Blood',
      doctorNotice: NOTE_NOTICE,
    });
    await renderToday({ 'GET /checkins': buildCheckInList([checkIn]) });
    await pressButton('Edit today’s check-in');
    await setScore('Gas', 9);

    await pressButton('Save check-in');
    await screen.findByText('Check-in saved');

    expect(await screen.findByText('See a doctor')).toBeVisible();
  });

  it.each([
    [7, 0],
    [8, 1],
  ])(
    'shows pain %i with %i notices before saving',
    async (score, expectedCount) => {
      await openCheckIn();

      await setScore('Pain', score);

      expect(screen.queryAllByText('Speak with a doctor today')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe("the server's notice for a synced note", () => {
  async function syncFlaggedNote() {
    const { saveCheckIn } = await openCheckIn({
      'POST /checkins': ({ body }) => ({
        ...body,
        doctorNotice: NOTE_NOTICE,
      }),
    });
    await answerRequiredFields();
    await typeNote('Blood again');
    await saveCheckIn();
    await screen.findByRole('heading', { name: 'See a doctor' });
  }

  it('quotes the note', async () => {
    await syncFlaggedNote();

    expect(screen.getByText('“Blood again”')).toBeOnTheScreen();
  });

  it('hides the screen behind it from a screen reader', async () => {
    await syncFlaggedNote();

    expect(screen.getAllByRole('button')).toHaveLength(1);
  });

  it('stays on Today after it is acknowledged', async () => {
    await syncFlaggedNote();

    await pressButton('I understand');
    await screen.findByText('Checked in today');

    expect(screen.getByText('You mentioned blood.')).toBeVisible();
  });
});

describe('midnight', () => {
  it.each([
    ['Today', '2027-01-15'],
    ['Yesterday', '2027-01-14'],
  ])(
    'keeps the date of %s from 23:58 to 00:02',
    async (segment, expectedDate) => {
      const { saveCheckIn, resumeAt } = await openCheckIn(
        {},
        '2027-01-15T23:58:00Z',
      );
      await pressControl('radio', segment);
      await answerRequiredFields();

      await resumeAt('2027-01-16T00:02:00Z');

      expect((await saveCheckIn()).date).toBe(expectedDate);
    },
  );

  it('refuses a date that is no longer today or yesterday', async () => {
    const { resumeAt } = await openCheckIn({}, '2027-01-15T23:58:00Z');
    await pressControl('radio', 'Yesterday');
    await answerRequiredFields();
    await resumeAt('2027-01-16T07:00:00Z');

    await pressButton('Save check-in');

    expect(await screen.findByText(/today or yesterday only/)).toBeVisible();
  });
});

describe('unsaved input', () => {
  it.each([
    ['Bring my answers', 'New note'],
    ['Discard and switch', 'Stored note'],
  ])(
    'after switching days with "%s", the note is "%s"',
    async (choice, expectedNote) => {
      await openCheckIn({
        'GET /checkins': buildCheckInList([
          buildCheckIn({ date: '2027-01-14', note: 'Stored note' }),
        ]),
      });
      await typeNote('New note');

      await pressControl('radio', 'Yesterday');
      await pressButton(choice);

      expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
      expect(screen.getByLabelText('Note')).toHaveDisplayValue(expectedNote);
    },
  );

  it('is kept when the user cancels closing', async () => {
    await openCheckIn();
    await typeNote('New note');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('New note');
  });

  it('is discarded when the user confirms closing', async () => {
    await openCheckIn();
    await typeNote('New note');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});
