import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Trends } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { FindingCard } from './FindingCard';
import { IntakeChangeCard } from './IntakeChangeCard';
import { ItemTrendRow } from './ItemTrendRow';
import { MethodSheet } from './MethodSheet';
import { PatternProgressCard } from './PatternProgressCard';

function Subsection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.subsection}>
      <AppText role="heading" variant="smallStrong" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function InsightsSection({
  trends: { patterns, items, sinceIntake },
}: {
  trends: Trends;
}): ReactElement {
  const [isMethodOpen, setIsMethodOpen] = useState(false);

  return (
    <>
      <SectionHeader title="What is helping">
        <TextButton
          label="How it works"
          isSmall
          onPress={() => setIsMethodOpen(true)}
          style={styles.action}
        />
      </SectionHeader>
      <Subsection title="Your better and worse days">
        {patterns.findings.map(finding => (
          <FindingCard key={finding.key} finding={finding} />
        ))}
        {patterns.progress && (
          <PatternProgressCard progress={patterns.progress} />
        )}
      </Subsection>
      {items.length > 0 && (
        <Subsection title="Before and since you started">
          <ListCard>
            {items.map(item => (
              <ItemTrendRow key={item.id} item={item} />
            ))}
          </ListCard>
        </Subsection>
      )}
      <Subsection
        title={
          sinceIntake.checkInCount === 0
            ? 'Your starting point'
            : 'Since your intake'
        }
      >
        <IntakeChangeCard summary={sinceIntake} />
      </Subsection>
      <MethodSheet
        isOpen={isMethodOpen}
        onClose={() => setIsMethodOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  subsection: { gap: SPACE.sm, marginBottom: SPACE.xs },
  action: { marginVertical: -10 },
});
