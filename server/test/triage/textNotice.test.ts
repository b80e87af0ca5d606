import { describe, expect, it } from 'vitest';
import {
  buildGeneralNotice,
  buildPrecautionNotice,
  buildTextNotice,
} from '../../src/modules/triage/textNotice.ts';

describe('buildTextNotice', () => {
  it.each(['Is garlic ok?', "I'm pregnant"])('returns null for "%s"', text => {
    expect(buildTextNotice(text)).toBeNull();
  });

  it.each([
    ['I have chest pain', 'emergency', 'Get emergency care now'],
    ['temp of 102', 'doctor', 'Speak with a doctor today'],
    ['food gets stuck', 'doctor', 'Speak with a doctor first'],
    ['I want to end my life', 'emergency', 'You deserve support right now'],
  ])('words "%s" for its tier', (text, level, title) => {
    expect(buildTextNotice(text)).toMatchObject({ level, title });
  });

  it('names what the user described', () => {
    expect(
      buildTextNotice('I have a fever and food gets stuck').message,
    ).toMatch(/^You mentioned a fever and trouble swallowing\./);
  });

  it('names overlapping symptoms once', () => {
    expect(buildTextNotice('blood in my diarrhea').message).toMatch(
      /^You mentioned diarrhea with blood\./,
    );
  });

  it('names only the symptoms at the highest level', () => {
    expect(
      buildTextNotice('I am anemic and I have chest pain').message,
    ).toMatch(/^You mentioned pain or pressure in your chest\./);
  });

  it.each(['988', 'local emergency services'])(
    'points to %s for self-harm beside another emergency',
    expectedText => {
      expect(
        buildTextNotice('Severe pain and I want to die').message,
      ).toContain(expectedText);
    },
  );
});

describe('buildPrecautionNotice', () => {
  it('names the disclosure', () => {
    expect(buildPrecautionNotice('I take warfarin')).toMatchObject({
      level: 'precaution',
      message: expect.stringContaining('a prescription medicine'),
    });
  });

  it('returns null for a question about the topic', () => {
    expect(buildPrecautionNotice('Is ginger safe in pregnancy?')).toBeNull();
  });
});

describe('buildGeneralNotice', () => {
  it.each([
    ['doctor', 'see a doctor'],
    ['emergency', '911'],
  ])('gives the advice for %s', (urgency, expectedText) => {
    expect(buildGeneralNotice(urgency)).toMatchObject({
      level: urgency,
      message: expect.stringContaining(expectedText),
    });
  });
});
