import { foldText } from '@/lib/text';

export type AnswerGrade = 'correct' | 'accentWarning' | 'wrong';

/** Removes differences of case, punctuation, spacing and Unicode normalization form. */
export function normalizeAnswer(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/['’‘`´]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function transliterateUmlauts(text: string): string {
  return text.replace(/[äöü]/g, '$&e');
}

export function gradeAnswer(
  input: string,
  validAnswers: string[],
): AnswerGrade {
  const answer = normalizeAnswer(input);
  const solutions = validAnswers.map(normalizeAnswer);
  if (solutions.includes(answer)) {
    return 'correct';
  }
  const unaccented = [...solutions, ...solutions.map(transliterateUmlauts)].map(
    foldText,
  );
  return unaccented.includes(foldText(answer)) ? 'accentWarning' : 'wrong';
}
