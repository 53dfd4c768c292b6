export const en = {
  profile: 'Your profile',
  name: 'Full name',
  contact: 'Contact details',
  contactPlaceholder: 'Email · phone · city',
  experience: 'Experience',
  experiencePlaceholder:
    'Your roles, dates and what you achieved. You can paste an old résumé.',
  education: 'Education',
  skills: 'Skills',
  emptyTitle: 'Start with your profile',
  emptyMessage:
    'Enter your experience once. Résumé Builder and Cover Letter Writer both use it.',
  createProfile: 'Create profile',
  editProfile: 'Edit your profile',
  editHint: 'Tap any line to change it.',
  text: 'Text',
  characterUnsupported:
    "The PDF can't show some of these characters. Use DOCX instead.",
};
