import type { LegalSection } from './LegalSectionCard';

export const DISCLAIMER_SECTION: LegalSection = {
  icon: 'medkit-outline',
  title: 'Education, not medical care',
  paragraphs: [
    'Lovage does not diagnose or treat. Its guidance draws on published research, and no clinician has reviewed it.',
    'If you have severe symptoms or a chronic condition, take prescription medicines or are pregnant, speak with a doctor before changing your routine. In an emergency, call your local emergency number.',
  ],
};
