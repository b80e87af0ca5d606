import { describe, expect, it } from 'vitest';
import { renderSummary } from '../../src/modules/doctorSummary/pdf/renderSummary.ts';
import { buildCheckIn } from '../support/trackingBuilders.ts';
import { capturePrintedText, countPages } from './pdfInspection.ts';
import {
  buildIntake,
  buildMaximalRecords,
  buildNoteCheckIn,
  buildRecords,
  buildSupplement,
} from './summaryBuilders.ts';

function renderText(overrides) {
  return capturePrintedText(() => renderSummary(buildRecords(overrides)));
}

it.each([
  ['no intake', buildRecords({ intake: null })],
  ['no check-in', buildRecords()],
  ['one check-in', buildRecords({ checkIns: [buildCheckIn()] })],
  ['every field at its limit', buildMaximalRecords()],
  ['text without spaces', buildMaximalRecords('W')],
  ['text that the font lacks', buildMaximalRecords('薬✓')],
])('fits one page with %s', async (_description, records) => {
  expect(countPages(await renderSummary(records))).toBe(1);
});

describe('with every field at its limit', async () => {
  const text = await renderText(buildMaximalRecords());

  it.each([
    'Blood in stool',
    'Unexplained weight loss',
    'Pain that wakes me at night',
    'Difficulty swallowing',
    'New symptoms after age 50',
    'Belly pain at 10 out of 10',
    'Trouble breathing',
    'Pregnant',
    'Another long-term condition',
    'Another prescription',
    'Kiwi or latex allergy',
    'Pain at 8 or more out of 10 on 84 days',
    'Fainting or coming close to it (Jan 1)',
    'Pain or pressure in my chest (Jan 2)',
    'Night sweats (Jan 8)',
  ])('prints "%s"', expectedText => {
    expect(text).toContain(expectedText);
  });

  it('names or counts each of the 30 supplements', () => {
    const section = text.slice(text.indexOf('Current supplements'));
    const namedCount = section.match(/Supplement \d+/g).length;
    const omittedCounts = section.match(/\d+(?= more)/g).map(Number);

    expect(omittedCounts.reduce((sum, count) => sum + count, namedCount)).toBe(
      30,
    );
  });
});

it('does not report the absence of anything without an intake', async () => {
  expect(await renderText({ intake: null })).not.toMatch(
    /No warning signs|None reported/,
  );
});

it('quotes only the notes that raised a warning', async () => {
  const text = await renderText({
    checkIns: [
      buildNoteCheckIn('2026-12-31', 'Temp of 102'),
      buildNoteCheckIn('2027-01-01', 'Argued with my sister'),
    ],
  });

  expect(text.match(/.*“.*”/g)).toEqual(['Dec 31, 2026: “Temp of 102”']);
});

it('names a warning that truncation removes from a quoted note', async () => {
  const note = `${'A long day. '.repeat(30)}Temp of 102`;

  expect(
    await renderText({ checkIns: [buildNoteCheckIn('2027-01-01', note)] }),
  ).toContain('A fever (Jan 1)');
});

it('groups intake remedies with plan items by outcome', async () => {
  const text = await renderText({
    intake: buildIntake({
      triedRemedies: ['inulin'],
      worseningRemedies: ['inulin'],
    }),
    planOutcomes: [
      {
        interventionKey: 'psyllium',
        result: 'side_effect',
        date: '2027-02-01',
      },
    ],
  });

  expect(text).toContain('Felt worse\nInulin · Psyllium husk (Feb 1)');
});

it('prints a 60-character supplement name in full', async () => {
  const name = 'Magnésium'.padEnd(60, 'é');

  expect(
    await renderText({ supplements: [buildSupplement({ name })] }),
  ).toContain(`${name}\n5 g · added Jan 1`);
});
