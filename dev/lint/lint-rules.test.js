const { execFileSync } = require('node:child_process');

const VIOLATIONS = {
  'import/no-restricted-paths': "import '@/screens/home/HomeScreen';",
  '@typescript-eslint/no-restricted-imports': "import 'lodash-es';",
  'no-restricted-syntax':
    'export const view = <View className="p-4 space-x-2" />;',
  'no-restricted-globals': 'export const copy = structuredClone(1);',
  'no-restricted-properties': 'export const rules = new Intl.PluralRules();',
};

it('reports each kind of code that breaks the layers or the phone', () => {
  const parameters = [
    'eslint',
    '--stdin',
    '--stdin-filename',
    'src/components/Sample.tsx',
    '--format',
    'json',
  ];
  let output;
  try {
    execFileSync('npx', parameters, {
      input: Object.values(VIOLATIONS).join('\n'),
    });
  } catch (error) {
    output = error.stdout;
  }
  const ruleIds = JSON.parse(output)[0].messages.map(message => message.ruleId);
  expect(ruleIds).toEqual(expect.arrayContaining(Object.keys(VIOLATIONS)));
});
