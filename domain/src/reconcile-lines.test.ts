import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesOf } from './lines.ts';
import { reconcileLines } from './reconcile-lines.ts';

const arbitraryLines = fc
  .array(fc.lorem({ maxCount: 3 }))
  .map((lines) => linesOf(lines.join('\n')));
const createRecords = (lines) => lines.map((text) => ({ text, open: true }));

test('every record is either matched to one line or removed', () => {
  fc.assert(
    fc.property(arbitraryLines, arbitraryLines, (oldLines, newLines) => {
      const { lines, removed } = reconcileLines(createRecords(oldLines), newLines);
      const matched = lines.flatMap(({ record }) => record ?? []);

      expect([...matched, ...removed].map(({ text }) => text).sort()).toEqual(oldLines.toSorted());
    }),
  );
});

test('reordered lines keep their own records', () => {
  fc.assert(
    fc.property(arbitraryLines, (oldLines) => {
      const { lines } = reconcileLines(createRecords(oldLines), oldLines.toReversed());

      expect(lines.map(({ record }) => record.text)).toEqual(oldLines.toReversed());
    }),
  );
});
