import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { TabParamList } from '../../../src/navigation/routes';
import { TrackScreen } from '../../../src/screens/track/TrackScreen';
import { createProviders } from '../../support/render';
import { pressControl } from '../../support/screenActions';
import { buildCheckIn, buildCheckInList } from '../../support/trackingBuilders';
import { buildTrends, buildWeek } from '../../support/trendBuilders';

const Tab = createBottomTabNavigator<TabParamList>();

async function renderTrack({ trends = {}, params = undefined } = {}) {
  const { wrapper } = await createProviders({
    handlers: {
      'GET /trends': buildTrends(trends),
      'GET /checkins': buildCheckInList([
        buildCheckIn({ date: '2027-01-11', bloating: 7, note: 'Long drive' }),
        buildCheckIn({ date: '2027-01-14', bloating: 0 }),
      ]),
    },
  });
  await render(
    <Tab.Navigator>
      <Tab.Screen name="Track" component={TrackScreen} initialParams={params} />
    </Tab.Navigator>,
    { wrapper },
  );
  await screen.findByText('What is helping');
}

describe('TrackScreen', () => {
  it('describes the chart in a sentence', async () => {
    await renderTrack({
      trends: { startMarkers: [{ date: '2027-01-12', titles: ['Zinc'] }] },
    });

    expect(
      screen.getByLabelText(
        'Bloating chart for the last 7 days: 2 check-ins, lowest 0, highest 7, latest 0 out of 10. Started Zinc on Jan 12.',
      ),
    ).toBeOnTheScreen();
  });

  it('charts the metric in the route', async () => {
    await renderTrack({ params: { metric: 'gas' } });

    expect(screen.getByLabelText(/^Gas chart/)).toBeOnTheScreen();
  });

  it('charts the metric of a pressed tile', async () => {
    await renderTrack();

    await pressControl('radio', /^Energy/);

    expect(screen.getByLabelText(/^Energy chart/)).toBeOnTheScreen();
  });

  it('shows adherence for the selected period', async () => {
    await renderTrack();

    await pressControl('radio', '4 weeks');

    expect(screen.getByText('Taken 14 of 28 days')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-04', 'Bloating last week'],
    ['2026-12-28', 'Bloating the week of Dec 28'],
  ])(
    'names a cached week of %s by the date on the device',
    async (startDate, heading) => {
      await renderTrack({ trends: { featuredWeek: buildWeek(startDate) } });

      expect(screen.getByText(heading)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Monday, January 11, checked in', 'Long drive'],
    ['Thursday, January 14, checked in', 'Edit check-in'],
    ['Friday, January 15, no check-in', 'Add check-in'],
    [
      'Tuesday, January 12, no check-in',
      'This day is left out of your averages.',
    ],
  ])('opens "%s" with "%s"', async (label, text) => {
    await renderTrack();

    await fireEvent.press(screen.getByLabelText(label));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
