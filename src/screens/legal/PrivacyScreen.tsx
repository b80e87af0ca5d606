import type { ReactElement } from 'react';
import { IllustratedHero } from '../../components/common/IllustratedHero';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import {
  LegalSectionCard,
  type LegalSection,
} from '../../components/legal/LegalSectionCard';

const SECTIONS: LegalSection[] = [
  {
    icon: 'file-tray-full-outline',
    title: 'What we keep',
    paragraphs: [
      'Before you sign up, your answers are saved only on this phone. Our server reads them to work out your result, and does not store them.',
      'With an account, we keep your email, time zone, answers, plans, check-ins, supplements, habits, food checks, chat, the coach’s memory and your store receipt.',
    ],
  },
  {
    icon: 'sparkles-outline',
    title: 'What the AI service sees',
    paragraphs: [
      'To write a reply, an AI service receives your recent messages, intake answers, a summary of your plan and check-ins, and the coach’s memory. It also receives the name of a food that is not in our list.',
      'We never give it your account’s email address.',
    ],
  },
  {
    icon: 'people-outline',
    title: 'Who else is involved',
    paragraphs: [
      'A mail service delivers your sign-in code. Your app store takes the payment, so we never see your card. The app has no ads or advertising trackers.',
    ],
  },
  {
    icon: 'lock-closed-outline',
    title: 'How it is protected',
    paragraphs: [
      'Your email and health details are encrypted on this phone, on the way to our server and in our database. The server unlocks them to run your plan. Dates and your time zone are stored without that extra layer.',
      'Reminders never name a symptom or a supplement.',
    ],
  },
  {
    icon: 'options-outline',
    title: 'Your choices',
    paragraphs: [
      'In Settings you can read the coach’s memory, export everything or delete your account, with or without a subscription.',
      'Deleting erases your data from our database and this phone right away. Backups expire within 30 days. Files you have shared stay wherever you sent them.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <IllustratedHero
        overline="In short"
        title="Your health data stays yours"
        message="It is used to run your plan and your coach. You can take a copy or erase it at any time."
        pictureKey="shield"
      />
      {SECTIONS.map(section => (
        <LegalSectionCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}
