import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CONTEXT_TAGS,
  describeStoolType,
  MOOD_LABELS,
} from '../../constants/checkIn';
import { SPACE } from '../../constants/layout';
import type { CheckInRecord } from '../../helpers/trackingRecords';
import { StoolShape } from '../checkIn/StoolShape';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { DoctorFirstBanner } from '../common/DoctorFirstBanner';
import { PendingLabel } from '../common/PendingLabel';
import { ScoreTiles } from '../common/ScoreTiles';

export function DayDetails({
  checkIn,
}: {
  checkIn: CheckInRecord;
}): ReactElement {
  const { stoolType, hasNoBowelMovement, mood, tags, note } = checkIn;

  return (
    <Card>
      <ScoreTiles scores={checkIn} />
      {stoolType !== null && (
        <View style={styles.stool}>
          <StoolShape stoolType={stoolType} />
          <AppText style={styles.stoolText}>
            {describeStoolType(stoolType)}
          </AppText>
        </View>
      )}
      <ChipGroup>
        <Badge tone="info" label={`Mood: ${MOOD_LABELS[mood]}`} />
        {hasNoBowelMovement && (
          <Badge tone="neutral" label="No bowel movement" />
        )}
        {tags.map(tag => (
          <Badge key={tag} tone="neutral" label={CONTEXT_TAGS[tag].label} />
        ))}
      </ChipGroup>
      {note !== '' && <Callout title="Your note">{note}</Callout>}
      <DoctorFirstBanner notice={checkIn.doctorNotice} />
      <PendingLabel isPending={checkIn.isPending} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stool: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stoolText: { flex: 1 },
});
