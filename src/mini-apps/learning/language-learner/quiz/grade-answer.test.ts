import { gradeAnswer } from './grade-answer';

it.each([
  ['dónde está el baño', 'correct'],
  ['Dónde está el baño? ', 'correct'],
  ['dónde está el baño'.normalize('NFD'), 'correct'],
  ['donde esta el baño', 'accentWarning'],
  ['dónde está el banco', 'wrong'],
  ['?', 'wrong'],
])('answer-normalization: grades "%s" as %s', (input, expectedGrade) => {
  expect(gradeAnswer(input, ['¿Dónde está el baño?'])).toBe(expectedGrade);
});

it.each([
  ['l’eau', ["l'eau"], 'correct'],
  ['el jugo', ['el zumo', 'el jugo'], 'correct'],
  ['la grand mère', ['la grand-mère'], 'correct'],
  ['la soeur', ['la sœur'], 'accentWarning'],
  ['die Strasse', ['die Straße'], 'accentWarning'],
  ['fuenf', ['fünf'], 'accentWarning'],
])('grades "%s" against %j as %s', (input, answers, expectedGrade) => {
  expect(gradeAnswer(input, answers)).toBe(expectedGrade);
});
