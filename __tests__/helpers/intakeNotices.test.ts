import { findAnswerNotice } from '../../src/helpers/intakeNotices';
import { getQuestion } from '../support/questionnaireBuilders';

it.each([
  ['pain', { pain: 8 }, 'Pain at 8.'],
  ['warningSigns', { warningSigns: ['blood_in_stool'] }, 'Blood.'],
  [
    'warningSigns',
    { warningSigns: ['blood_in_stool', 'weight_loss'] },
    'Several signs.',
  ],
  [
    'ageBand',
    { ageBand: 'over_50', symptomDuration: 'under_6_months' },
    'New symptoms.',
  ],
])('raises a notice on %s for %j', (questionKey, answers, expectedMessage) => {
  expect(
    findAnswerNotice(getQuestion(questionKey), answers).notice.message,
  ).toBe(expectedMessage);
});

it.each([
  ['pain', { pain: 7 }],
  ['pain', {}],
  ['warningSigns', { warningSigns: [] }],
  ['ageBand', { ageBand: 'over_50', symptomDuration: 'over_2_years' }],
])('raises no notice on %s for %j', (questionKey, answers) => {
  expect(findAnswerNotice(getQuestion(questionKey), answers)).toBeNull();
});
