export const en = {
  description: 'A day-by-day plan with a budget and a packing list.',
  destination: 'Where to?',
  destinationPlaceholder: 'Lisbon',
  startDate: 'First day',
  days: 'Days',
  travelers: 'Travelers',
  budget: 'Budget',
  budgets: { low: 'Thrifty', moderate: 'Moderate', high: 'Generous' },
  interests: 'Interests',
  interestsPlaceholder: 'Food, museums, easy hikes',
  estimate_one:
    'Estimate for 1 traveler: {{activities}} for activities and {{lodging}} for lodging, without getting there.',
  estimate_other:
    'Estimate for {{count}} travelers: {{activities}} for activities and {{lodging}} for lodging, without getting there. Prices below are per person.',
  packingList: 'Packing list',
};
