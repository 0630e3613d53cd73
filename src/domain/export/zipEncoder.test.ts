import fc from 'fast-check';
import {unzipSync} from 'fflate';
import {concatBytes} from '../../utils/concatBytes';
import {ArchiveTooLargeError, createZipEncoder} from './zipEncoder';

const slices = fc
  .tuple(
    fc.integer({min: 1, max: 40_000}),
    fc.uint8Array({minLength: 1, maxLength: 500, size: 'max'}),
  )
  .map(([byteCount, pattern]) => Buffer.alloc(byteCount, pattern));

test('an entry that is written in slices of any size unpacks to the same bytes', () => {
  fc.assert(
    fc.property(fc.array(slices, {maxLength: 16, size: 'max'}), inputs => {
      const zip = createZipEncoder();
      const entry = zip.startEntry('run.fit');
      const parts = inputs.map(bytes => entry.encodeBytes(bytes));

      const archive = concatBytes([...parts, entry.encodeEnd(), zip.encodeDirectory()]);

      expect(Buffer.concat(inputs).equals(unzipSync(archive)['run.fit'])).toBe(true);
    }),
    {numRuns: 40},
  );
});

test('an archive over its size limit is refused', () => {
  const zip = createZipEncoder(100);
  zip.startEntry('run.fit').encodeEnd();

  expect(zip.encodeDirectory).toThrow(ArchiveTooLargeError);
});

test('the directory marks an entry as a readable Unix file', () => {
  const zip = createZipEncoder();
  zip.startEntry('走る.fit').encodeEnd();

  const directory = Buffer.from(zip.encodeDirectory());

  const [hostOffset, modeOffset] = [5, 40];
  expect([directory[hostOffset], directory.readUInt16LE(modeOffset)]).toEqual([3, 0o100644]);
});
