import { describe, expect, it } from 'vitest';
import {
  buildDoctorNotice,
  listRedFlags,
} from '../../src/modules/intake/redFlags.ts';
import { buildAnswers, type AnswerCase } from '../support/intakeBuilders.ts';

const RED_FLAG_CASES: AnswerCase<[string, string, string]>[] = [
  [
    { warningSigns: ['blood_in_stool'] },
    'blood_in_stool',
    'doctor',
    'blood in your stool',
  ],
  [
    { warningSigns: ['weight_loss'] },
    'weight_loss',
    'doctor',
    'unexplained weight loss',
  ],
  [
    { warningSigns: ['night_pain'] },
    'night_pain',
    'doctor',
    'wakes you at night',
  ],
  [
    { warningSigns: ['difficulty_swallowing'] },
    'difficulty_swallowing',
    'doctor',
    'difficulty swallowing',
  ],
  [
    { ageBand: 'over_50', symptomDuration: 'under_6_months' },
    'over_50_new_symptoms',
    'doctor',
    'new symptoms after age 50',
  ],
  [{ pregnancy: 'pregnant' }, 'pregnancy', 'precaution', 'you are pregnant'],
  [
    { prescriptionMedications: ['anticoagulant'] },
    'prescription_medications',
    'precaution',
    'you take a blood thinner',
  ],
  [
    { conditions: ['celiac'] },
    'chronic_condition',
    'precaution',
    'you have celiac disease',
  ],
  [
    { pregnancy: 'breastfeeding' },
    'breastfeeding',
    'precaution',
    'you are breastfeeding',
  ],
  [{ pain: 8 }, 'severe_pain', 'doctor', 'pain at 8 out of 10'],
  [{ goalText: 'I have a fever' }, 'severe_symptom_text', 'doctor', 'fever'],
  [
    { goalText: 'I have chest pain' },
    'severe_symptom_text',
    'emergency',
    'chest',
  ],
];

describe.each(RED_FLAG_CASES)('%j', (overrides, redFlag, level, phrase) => {
  it(`raises only ${redFlag}`, () => {
    expect(listRedFlags(buildAnswers(overrides))).toEqual([redFlag]);
  });

  it(`is named in a notice of level ${level}`, () => {
    expect(buildDoctorNotice(buildAnswers(overrides))).toMatchObject({
      level,
      message: expect.stringContaining(phrase),
    });
  });
});

describe.each<AnswerCase>([
  [{}],
  [{ pain: 7 }],
  [{ bloating: 10, gas: 10, energy: 0, stressLevel: 10 }],
  [{ ageBand: 'over_50', symptomDuration: '6_to_24_months' }],
  [{ ageBand: '35_to_50', symptomDuration: 'under_6_months' }],
  [{ dietaryRestrictions: ['nut_allergy'] }],
  [{ goalText: 'Enjoy a blood orange' }],
])('%j', overrides => {
  it('raises no red flag', () => {
    expect(listRedFlags(buildAnswers(overrides))).toEqual([]);
  });

  it('has no notice', () => {
    expect(buildDoctorNotice(buildAnswers(overrides))).toBeNull();
  });
});

describe('notice for several red flags', () => {
  const sixFlagAnswers = buildAnswers({
    warningSigns: ['blood_in_stool', 'weight_loss'],
    pain: 9,
    pregnancy: 'pregnant',
    conditions: ['ibs'],
    prescriptionMedications: ['thyroid'],
  });

  it('names every answer, highest level first', () => {
    expect(buildDoctorNotice(sixFlagAnswers)?.message).toMatch(
      /blood in your stool.*weight loss.*9 out of 10.*pregnant.*IBS.*thyroid medicine/,
    );
  });

  it('stays under 400 characters with six flags', () => {
    expect(buildDoctorNotice(sixFlagAnswers)?.message.length).toBeLessThan(400);
  });

  it('leads with an emergency in goalText', () => {
    expect(
      buildDoctorNotice({ ...sixFlagAnswers, goalText: 'I have chest pain' }),
    ).toMatchObject({
      level: 'emergency',
      message: expect.stringMatching(
        /chest.*911.*blood in your stool.*pregnant/,
      ),
    });
  });

  it('names a sign once when goalText repeats it', () => {
    const notice = buildDoctorNotice({
      ...sixFlagAnswers,
      goalText: 'There is blood in my stool',
    });

    expect(notice?.message.match(/blood in your stool/g)).toHaveLength(1);
  });
});

it('does not call a sole unlisted medicine "another"', () => {
  const notice = buildDoctorNotice(
    buildAnswers({ prescriptionMedications: ['other'] }),
  );

  expect(notice?.message).toContain('you take a prescription medicine.');
});
