export const en = {
  description: 'A résumé from your profile, tailored to the job.',
  jobPosting: 'Job posting',
  jobPostingPlaceholder: 'Paste the posting that you are applying to.',
};
