import type {Run} from '../runs/run';

/** At 4 bytes each, these stay within the 255 bytes that a file name may have. */
const MAX_TITLE_CHARACTER_COUNT = 50;
/** Path separators, characters that Windows reserves, controls, direction marks, lone surrogates. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Such as `2027-01-09 07:12`. */
export function formatLocalTime(wallTimeMs: number, utcOffsetMin: number) {
  return new Date(wallTimeMs + utcOffsetMin * 60_000).toISOString().slice(0, 16).replace('T', ' ');
}

/** Such as `2027-01-09 0712 Morning run`, without an extension. */
export function getRunFileStem(run: Pick<Run, 'title' | 'startedAt' | 'utcOffsetMin'>) {
  const startTime = formatLocalTime(run.startedAt, run.utcOffsetMin).replace(':', '');
  const title = [...run.title.replace(UNSAFE_CHARACTERS, ' ')]
    .slice(0, MAX_TITLE_CHARACTER_COUNT)
    .join('');
  return `${startTime} ${title}`.replace(/\s+/g, ' ').replace(/[ .]+$/, '');
}

/** Returns a function that numbers repeated names, ignoring case as most file systems do. */
export function createFileNamer(extension: string) {
  const usedNames = new Set<string>();
  return function getUniqueFileName(stem: string) {
    let fileName = `${stem}.${extension}`;
    for (let number = 2; usedNames.has(fileName.toLowerCase()); number++) {
      fileName = `${stem} (${number}).${extension}`;
    }
    usedNames.add(fileName.toLowerCase());
    return fileName;
  };
}
