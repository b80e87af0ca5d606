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

const SECTION_DELAY_MS = 120;

interface AnimatedSectionProps extends PropsWithChildren {
  sequenceIndex: number;
}

function AnimatedSection({
  sequenceIndex,
  children,
}: AnimatedSectionProps): ReactElement {
  return (
    <Animated.View
      entering={FadeInDown.duration(DURATION_MS.long).delay(
        sequenceIndex * SECTION_DELAY_MS,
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
      <AnimatedSection sequenceIndex={0}>
        <GutProfileCard profile={profile} scores={result.scores} />
      </AnimatedSection>
      <AnimatedSection sequenceIndex={1}>
        {nextStep.kind === 'tell_doctor' && (
          <NextStepCard nextStep={nextStep} />
        )}
        <SectionHeader title="Your top three focus areas" />
        <FocusAreaList focusAreas={result.focusAreas} />
      </AnimatedSection>
      <AnimatedSection sequenceIndex={2}>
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
      </AnimatedSection>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md } });
