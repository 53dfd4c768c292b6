/** Random passwords and passphrases. */

export type RandomSource = (byteCount: number) => Uint8Array;

export const CHARACTER_SETS = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@^_',
};
export type CharacterSetName = keyof typeof CHARACTER_SETS;

export interface PasswordOptions {
  length: number;
  /** Each occurs at least once. */
  characterSets: CharacterSetName[];
  avoidsAmbiguous: boolean;
}

export interface GeneratedSecret {
  text: string;
  entropyBits: number;
}

export const DEFAULT_PASSWORD_OPTIONS: PasswordOptions = {
  length: 20,
  characterSets: ['lowercase', 'uppercase', 'digits', 'symbols'],
  avoidsAmbiguous: false,
};

const SAMPLE_RANGE = 2 ** 16;

/** Returns a uniform integer below `count` (at most 65,536), by rejection sampling. */
export function drawRandomIndex(random: RandomSource, count: number): number {
  const limit = SAMPLE_RANGE - (SAMPLE_RANGE % count);
  for (;;) {
    const [high, low] = random(2);
    const sample = high * 256 + low;
    if (sample < limit) {
      return sample % count;
    }
  }
}

/** The probability that `length` uniform draws hit every set, by inclusion-exclusion. */
function computeCoverage(
  setSizes: number[],
  alphabetSize: number,
  length: number,
  excludedCount = 0,
): number {
  if (setSizes.length === 0) {
    return (1 - excludedCount / alphabetSize) ** length;
  }
  const [size, ...otherSizes] = setSizes;
  return (
    computeCoverage(otherSizes, alphabetSize, length, excludedCount) -
    computeCoverage(otherSizes, alphabetSize, length, excludedCount + size)
  );
}

export function generatePassword(
  random: RandomSource,
  { length, characterSets, avoidsAmbiguous }: PasswordOptions,
): GeneratedSecret {
  if (characterSets.length === 0 || length < characterSets.length) {
    throw new RangeError(
      `length ${length} cannot hold ${characterSets.length} characterSets.`,
    );
  }
  const sets = characterSets.map(name =>
    avoidsAmbiguous
      ? CHARACTER_SETS[name].replace(/[Il1O0o]/g, '')
      : CHARACTER_SETS[name],
  );
  const alphabet = sets.join('');
  const coverage = computeCoverage(
    sets.map(set => set.length),
    alphabet.length,
    length,
  );
  // Drawing again, instead of inserting a missing class, keeps all valid passwords equally likely.
  for (;;) {
    const characters = Array.from(
      { length },
      () => alphabet[drawRandomIndex(random, alphabet.length)],
    );
    if (
      sets.every(set => characters.some(character => set.includes(character)))
    ) {
      return {
        text: characters.join(''),
        entropyBits: length * Math.log2(alphabet.length) + Math.log2(coverage),
      };
    }
  }
}

export function generatePassphrase(
  random: RandomSource,
  words: string[],
  wordCount: number,
  separator: string,
): GeneratedSecret {
  return {
    text: Array.from(
      { length: wordCount },
      () => words[drawRandomIndex(random, words.length)],
    ).join(separator),
    entropyBits: wordCount * Math.log2(words.length),
  };
}
