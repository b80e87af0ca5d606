import type { ReactElement } from 'react';
import { IllustratedHero } from '../../components/common/IllustratedHero';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { DISCLAIMER_SECTION } from '../../components/legal/disclaimerSection';
import {
  LegalSectionCard,
  type LegalSection,
} from '../../components/legal/LegalSectionCard';
import { APP_STORE } from '../../constants/appStore';

const SECTIONS: LegalSection[] = [
  DISCLAIMER_SECTION,
  {
    icon: 'chatbubble-ellipses-outline',
    title: 'The coach is an AI',
    paragraphs: [
      'Its replies can be wrong or incomplete, and nobody is watching the chat. Check anything important with a doctor or pharmacist.',
      'Patterns in your check-ins are hints, not proof. No result is promised.',
    ],
  },
  {
    icon: 'card-outline',
    title: 'Paying and canceling',
    paragraphs: [
      `The plan, coach, food checker and tracking need a subscription. You pay through ${APP_STORE.name}, monthly or yearly, and it renews until you cancel there. Refund requests go there too.`,
      'After canceling, you keep access until the paid period ends. Deleting the app or your account does not cancel a subscription.',
    ],
  },
  {
    icon: 'gift-outline',
    title: 'What stays free',
    paragraphs: [
      'Your result, its safety warnings, the summary for your doctor, export and deletion. When a subscription ends, your data stays saved.',
    ],
  },
  {
    icon: 'person-outline',
    title: 'Your account',
    paragraphs: [
      'You must be 18 or older. You sign in with a code sent to your email, so keep that inbox secure.',
      'A subscription covers one account at a time. Restoring it on another account moves it there.',
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Terms" />}>
      <IllustratedHero
        overline="In short"
        title="A guide for adults, never a doctor"
        message="Lovage helps you learn about your digestion. You can cancel or leave whenever you like."
        pictureKey="memo"
      />
      {SECTIONS.map(section => (
        <LegalSectionCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}
