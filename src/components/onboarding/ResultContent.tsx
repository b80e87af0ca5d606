import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IntakeResult } from '../../types/api.generated';
import { DoctorFirstBanner } from '../common/DoctorFirstBanner';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { FocusAreaList } from './FocusAreaList';
import { GutProfileCard } from './GutProfileCard';
import { NextStepCard } from './NextStepCard';
import { PastAttemptList } from './PastAttemptList';
import { PhasePreviewList } from './PhasePreviewList';

const REVEAL_STAGGER_MS = 120;

interface RevealProps extends PropsWithChildren {
  sequenceIndex: number;
}

function Reveal({ sequenceIndex, children }: RevealProps): ReactElement {
  return (
    <Animated.View
      entering={FadeInDown.duration(DURATION_MS.long).delay(
        sequenceIndex * REVEAL_STAGGER_MS,
      )}
      style={styles.section}
    >
      {children}
    </Animated.View>
  );
}

export function ResultSkeleton(): ReactElement {
  return <Skeleton shapes={[320, 'heading', 'row', 'row', 'row']} />;
}

interface ResultContentProps {
  result: IntakeResult;
  hasPhasePreview: boolean;
  /** An action inside the doctor-first banner. */
  noticeAction?: ReactNode;
}

export function ResultContent({
  result,
  hasPhasePreview,
  noticeAction,
}: ResultContentProps): ReactElement {
  const { profile, notice, nextStep, pastAttempts } = result;
  useAnnouncement(`Your gut profile: ${profile.name}`);

  return (
    <>
      <DoctorFirstBanner notice={notice}>{noticeAction}</DoctorFirstBanner>
      <Reveal sequenceIndex={0}>
        <GutProfileCard profile={profile} scores={result.scores} />
      </Reveal>
      <Reveal sequenceIndex={1}>
        {nextStep.kind === 'tell_doctor' && (
          <NextStepCard nextStep={nextStep} />
        )}
        <SectionHeader title="Your top three focus areas" />
        <FocusAreaList focusAreas={result.focusAreas} />
      </Reveal>
      <Reveal sequenceIndex={2}>
        {nextStep.kind === 'try_today' && <NextStepCard nextStep={nextStep} />}
        {pastAttempts && (
          <>
            <SectionHeader title="What your past tries tell us" />
            <PastAttemptList pastAttempts={pastAttempts} />
          </>
        )}
        {hasPhasePreview && (
          <>
            <SectionHeader title="Your three phases" />
            <PhasePreviewList phases={result.phases} />
          </>
        )}
      </Reveal>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md } });
