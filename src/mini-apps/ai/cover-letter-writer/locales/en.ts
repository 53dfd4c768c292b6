export const en = {
  description: 'A letter that connects your experience to the job.',
  jobPosting: 'Job posting',
  jobPostingPlaceholder: 'Paste the posting that you are applying to.',
  tone: 'Tone',
  tones: { professional: 'Professional', warm: 'Warm', confident: 'Confident' },
};
