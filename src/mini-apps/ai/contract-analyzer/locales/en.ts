export const en = {
  description: 'Get a plain summary and the clauses to check before you sign.',
  text: 'Or paste the contract',
  role: 'Your side',
  rolePlaceholder: 'Tenant, employee, buyer…',
  concerns: 'What worries you?',
  concernsPlaceholder: 'Can I leave early?',
  advice: 'Ask a lawyer before you sign.',
  clauses: 'Clauses to check',
  noClauses: 'No clause stood out.',
  pages_one: '1 page',
  pages_other: '{{count}} pages',
  unverified_one:
    '1 more remark was left out, because its quote is not in the document.',
  unverified_other:
    '{{count}} more remarks were left out, because their quotes are not in the document.',
  risks: { high: 'High risk', medium: 'Medium risk', low: 'Low risk' },
};
