import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { PictureKey } from '../../types/api.generated';
import { BottomSheet } from '../common/BottomSheet';
import { Callout } from '../common/Callout';
import { ListCard } from '../common/ListCard';
import { PictureTile } from '../common/Tile';
import { TitleBlock } from './TitleBlock';

const TOPICS: { pictureKey: PictureKey; title: string; text: string }[] = [
  {
    pictureKey: 'magnifying-glass-tilted-left',
    title: 'Better and worse days',
    text: 'Once you have 15 check-ins, we compare days with and without each supplement, habit and tag, and the days after them. This updates on Mondays.',
  },
  {
    pictureKey: 'bullseye',
    title: 'Clear pattern or early sign',
    text: 'We allow for weekends, runs of rough days and your overall trend. A clear pattern is unlikely to be chance. An early sign still could be.',
  },
  {
    pictureKey: 'seedling',
    title: 'Before and since',
    text: 'A week after you start something, we compare the two weeks before it with your last 7 days.',
  },
  {
    pictureKey: 'bar-chart',
    title: 'Weeks and your intake',
    text: 'Weeks run Monday to Sunday. A change of a full point, before rounding, counts as improving or worse. Missed days are left out. Stool types 3 to 5 count as regular.',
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
    <BottomSheet isOpen={isOpen} title="How it works" onClose={onClose}>
      <Callout title="Clues from your check-ins">
        A pattern shows what goes together, not why. Something with no pattern
        may still be helping.
      </Callout>
      <ListCard>
        {TOPICS.map(({ pictureKey, title, text }) => (
          <View key={title} style={styles.topic}>
            <TitleBlock
              title={title}
              subtitle={text}
              leading={
                <PictureTile
                  pictureKey={pictureKey}
                  size={36}
                  color="neutralTint"
                />
              }
            />
          </View>
        ))}
      </ListCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  topic: { paddingVertical: SPACE.md },
});
