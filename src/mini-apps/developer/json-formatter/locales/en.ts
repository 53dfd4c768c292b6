export const en = {
  mode: 'Mode',
  format: 'Format',
  minify: 'Minify',
  yaml: 'YAML',
  csv: 'CSV',
  valid: 'Valid',
  indent: 'Indent',
  spaces: '{{count}} spaces',
  tab: 'Tab',
  errors: {
    valueExpected: 'A value is expected here.',
    nameExpected: 'A name in double quotes is expected here.',
    colonExpected: 'A colon is expected here.',
    commaExpected: 'A comma or a closing bracket is expected here.',
    endExpected: 'There is more text after the end of the JSON.',
    unexpectedEnd: 'The JSON ends too early.',
    invalidString:
      'This string is not closed, or has an invalid escape or control character.',
    invalidNumber: 'This number is incomplete.',
    comment: 'JSON does not allow comments.',
    outputTooLarge: 'This is nested too deeply to indent. Minify still works.',
  },
};
