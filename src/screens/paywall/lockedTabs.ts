import type { ComponentType } from 'react';
import { CoachPreview } from '../../components/paywall/CoachPreview';
import { PlanPreview } from '../../components/paywall/PlanPreview';
import { TodayPreview } from '../../components/paywall/TodayPreview';
import { TrackPreview } from '../../components/paywall/TrackPreview';
import type { TabParamList } from '../../navigation/routes';
import type { PictureKey, SavedIntake } from '../../types/api.generated';

export type GatedTabName = Exclude<keyof TabParamList, 'Settings'>;

export interface Offer {
  title: string;
  message: string;
}

interface LockedTab {
  Preview: ComponentType<SavedIntake>;
  pictureKey: PictureKey;
  actionLabel: string;
  offer: Offer;
  expiredOffer: Offer;
}

export const LOCKED_TABS: Record<GatedTabName, LockedTab> = {
  Today: {
    Preview: TodayPreview,
    pictureKey: 'sun',
    actionLabel: 'Unlock day 1',
    offer: {
      title: 'Day 1 starts when you are ready',
      message: 'A few small steps each day, chosen from what you told us.',
    },
    expiredOffer: {
      title: 'Your routine is waiting for you',
      message: 'Your habits, supplements and check-ins are all saved.',
    },
  },
  Plan: {
    Preview: PlanPreview,
    pictureKey: 'spiral-calendar',
    actionLabel: 'Unlock my plan',
    offer: {
      title: 'A plan that gives its reasons',
      message:
        'Built from your answers, and reviewed every week as you check in.',
    },
    expiredOffer: {
      title: 'Your plan is saved for you',
      message: 'So is what you learned about each step along the way.',
    },
  },
  Coach: {
    Preview: CoachPreview,
    pictureKey: 'speech-balloon',
    actionLabel: 'Unlock my coach',
    offer: {
      title: 'An AI coach that knows your story',
      message: 'Ask about a symptom, a supplement or tonight’s dinner.',
    },
    expiredOffer: {
      title: 'Your conversation is saved',
      message: 'Pick it up again without starting your story over.',
    },
  },
  Track: {
    Preview: TrackPreview,
    pictureKey: 'bar-chart',
    actionLabel: 'Unlock tracking',
    offer: {
      title: 'Learn what is really helping',
      message:
        'Compare each week with the last, and see which habits go with your better days.',
    },
    expiredOffer: {
      title: 'Every check-in is saved',
      message:
        'Your charts return when you subscribe. Exporting from Settings is always free.',
    },
  },
};

export function isGatedTabName(routeName: string): routeName is GatedTabName {
  return routeName in LOCKED_TABS;
}
