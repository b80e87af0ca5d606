import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { PictureKey } from '../../types/api.generated';
import { BottomSheet } from '../common/BottomSheet';
import { Callout } from '../common/Callout';
import { ListCard } from '../common/ListCard';
import { RowText } from '../common/RowText';
import { PictureTile } from '../common/Tile';

const TOPICS: { pictureKey: PictureKey; title: string; text: string }[] = [
  {
    pictureKey: 'magnifying-glass-tilted-left',
    title: 'Better and worse days',
    text: 'From 15 check-ins, each Monday we compare days with and without every supplement, habit and tag, and the day after. The numbers average your bloating, gas and pain, unless one is named.',
  },
  {
    pictureKey: 'bullseye',
    title: 'Clear pattern or early sign',
    text: 'We allow for weekends, runs of rough days and your overall trend. A clear pattern is unlikely to be chance. An early sign still could be.',
  },
  {
    pictureKey: 'seedling',
    title: 'Before and since',
    text: 'A week after you start something, we compare the two weeks before it with your latest days on it, up to four weeks.',
  },
  {
    pictureKey: 'bar-chart',
    title: 'Weeks and your intake',
    text: 'A change of 1 point or more counts as improving or worse. Missed days are left out. Stool types 3 to 5 count as regular.',
  },
];

interface MethodSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MethodSheet({
  isOpen,
  onClose,
}: MethodSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title="How we work it out" onClose={onClose}>
      <Callout title="Clues from your own diary">
        A pattern shows what goes together, not why. Something with no pattern
        may still be helping.
      </Callout>
      <ListCard>
        {TOPICS.map(({ pictureKey, title, text }) => (
          <View key={title} style={styles.topic}>
            <PictureTile
              pictureKey={pictureKey}
              size={36}
              color="neutralTint"
            />
            <RowText title={title} subtitle={text} />
          </View>
        ))}
      </ListCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
});
