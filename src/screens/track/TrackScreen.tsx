import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { DeferredContent } from '../../components/common/DeferredContent';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Skeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { CheckInRow } from '../../components/track/CheckInRow';
import { TrackContent } from '../../components/track/TrackContent';
import type { Metric } from '../../constants/metrics';
import { TREND_PERIODS, type TrendPeriod } from '../../constants/trends';
import { useLocalDay } from '../../context/LocalDayContext';
import { getDefaultPeriod } from '../../helpers/consistency';
import { useCheckIns } from '../../hooks/useCheckIns';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTrends } from '../../hooks/useTrends';
import type { TabScreenProps } from '../../navigation/routes';

const CHECK_IN_ROW_HEIGHT = 54;
const CONTENT_SHAPES = [164, 340, 'heading', 'row'] as const;

/** Keeps the selected metric in the route, and scrolls back to the chart when another screen sets it. */
function useMetricParam({ navigation, route }: TabScreenProps<'Track'>): {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  selectMetric: (metric: Metric) => void;
} {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isLocalChangeRef = useRef(false);

  useEffect(() => {
    if (!isLocalChangeRef.current) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
    isLocalChangeRef.current = false;
  }, [route.params]);

  function selectMetric(metric: Metric): void {
    isLocalChangeRef.current = true;
    navigation.setParams({ metric });
  }
  return { scrollRef, selectMetric };
}

export function TrackScreen({
  navigation,
  route,
}: TabScreenProps<'Track'>): ReactElement {
  const { today } = useLocalDay();
  const historyQuery = useCheckIns();
  const trendsQuery = useTrends();
  const { scrollRef, selectMetric } = useMetricParam({ navigation, route });
  const [selectedPeriod, setSelectedPeriod] = useState<TrendPeriod>();
  const period =
    selectedPeriod ??
    getDefaultPeriod(trendsQuery.data?.firstCheckInDate ?? today, today);
  const isHeaderFixed = !useHasLargeText();
  const header = (
    <TabHeader title="Track">
      <SegmentedControl
        accessibilityLabel="Period"
        segments={Object.values(TREND_PERIODS)}
        selectedValue={period}
        onChange={setSelectedPeriod}
      />
    </TabHeader>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={isHeaderFixed ? header : undefined}
      onRefresh={() =>
        Promise.all([historyQuery.refetch(), trendsQuery.refetch()])
      }
    >
      {!isHeaderFixed && header}
      {/* A check-in saved on another screen must not wait for the charts. */}
      <DeferredContent>
        <QueryContent
          query={historyQuery}
          skeleton={
            <Skeleton shapes={[CHECK_IN_ROW_HEIGHT, ...CONTENT_SHAPES]} />
          }
        >
          {history => (
            <>
              <CheckInRow history={history} />
              <QueryContent
                query={trendsQuery}
                skeleton={<Skeleton shapes={CONTENT_SHAPES} />}
              >
                {trends => (
                  <TrackContent
                    trends={trends}
                    history={history}
                    period={period}
                    selection={{
                      metric: route.params?.metric ?? trends.mainMetric,
                      onChange: selectMetric,
                    }}
                  />
                )}
              </QueryContent>
            </>
          )}
        </QueryContent>
      </DeferredContent>
    </Screen>
  );
}
