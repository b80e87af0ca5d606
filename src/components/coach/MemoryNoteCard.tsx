import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate, getLocalDate } from '../../helpers/dates';
import type { MemoryNote } from '../../types/api.generated';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PictureTile } from '../common/Tile';
import { MarkdownText } from './MarkdownText';

export function MemoryNoteCard({ note }: { note: MemoryNote }): ReactElement {
  const { timezone } = useLocalDay();
  const date = getLocalDate(note.updatedAt, timezone);

  return (
    <ListCard>
      <ListRow
        title="Noted from your chats"
        subtitle={`Updated ${formatDate(date, 'withYear')}`}
        leading={<PictureTile pictureKey="memo" />}
      />
      <View style={styles.summary}>
        <MarkdownText text={note.summary} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: SPACE.md } });
