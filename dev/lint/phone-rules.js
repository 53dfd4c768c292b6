/** What works in the browser preview or in Jest, but not on a phone. */

const NOT_ON_HERMES = 'Hermes and React Native do not provide this.';

// Classes for which NativeWind generates no style, or a different one than the browser's.
const WEB_ONLY_CLASSES = [
  'grid',
  'grid-\\S+',
  'space-[xy]-\\S+',
  'divide-\\S+',
  'fixed',
  'sticky',
  'block',
  'inline-\\S+',
  'whitespace-\\S+',
  'break-\\S+',
  'overflow-auto',
  'bg-gradient-\\S+',
  'blur(-\\S+)?',
  'backdrop-\\S+',
  'outline(-\\S+)?',
  '[wh]-fit',
  '\\S+calc\\(\\S+',
  'tabular-nums',
  'object-\\S+',
  'text-(start|end)',
  'truncate',
  'ring(-\\S+)?',
  'leading-(none|tight|snug|normal|relaxed|loose)',
  '-?translate-[xy]-\\d\\u002f\\d',
  'shadow(-\\S+)?',
  'hover:\\S+',
];
const classPattern = `/(^|\\s)(${WEB_ONLY_CLASSES.join('|')})(\\s|$)/`;
const classAttribute = 'JSXAttribute[name.name=/[cC]lassName$/]';

exports.restrictedGlobals = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'window',
]
  .map(name => ({ name, message: NOT_ON_HERMES }))
  .concat({
    name: 'URL',
    message: "React Native's URL parses only http(s) and validates nothing.",
  });

exports.restrictedProperties = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'Locale',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'RegExp', property: 'escape' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
]
  .map(entry => ({ ...entry, message: NOT_ON_HERMES }))
  .concat({
    object: 'Alert',
    property: 'alert',
    message: 'Use ConfirmSheet or a toast.',
  });

exports.restrictedSyntax = [
  {
    selector: `${classAttribute} Literal[value=${classPattern}]`,
    message: 'This class does not work on a phone.',
  },
  {
    selector: `${classAttribute} TemplateElement[value.raw=${classPattern}]`,
    message: 'This class does not work on a phone.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message:
      'NativeWind drops a style function on a phone. Use active: classes.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'src/ has no browser branch. Hand in a stand-in from dev/.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: NOT_ON_HERMES },
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/]',
    message: "iOS's Intl.NumberFormat lacks this option.",
  },
];
