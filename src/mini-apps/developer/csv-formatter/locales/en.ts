export const en = {
  mode: 'Mode',
  output: 'Output',
  modes: { csv: 'Table', json: 'JSON', yaml: 'YAML' },
  table: 'Table',
  size: 'Rows: {{rows}} · Columns: {{columns}}',
  truncated: 'Only part of the table is shown. Share gives you all of it.',
  delimiter: 'Delimiter for Copy and Share',
  delimiters: {
    comma: 'Comma',
    semicolon: 'Semicolon',
    tab: 'Tab',
    pipe: 'Pipe',
  },
};
