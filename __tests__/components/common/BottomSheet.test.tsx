import { act, render, screen } from '@testing-library/react-native';
import { BottomSheet } from '../../../src/components/common/BottomSheet';
import { SheetQueueProvider } from '../../../src/context/SheetQueueContext';

function OpenSheets({ titles, children = null }) {
  return titles.map(title => (
    <BottomSheet key={title} isOpen title={title} onClose={jest.fn()}>
      {children}
    </BottomSheet>
  ));
}

function renderSheets(titles, children = null) {
  return render(<OpenSheets titles={titles}>{children}</OpenSheets>, {
    wrapper: SheetQueueProvider,
  });
}

function listVisibleTitles() {
  return screen.queryAllByRole('heading').map(({ props }) => props.children);
}

function finishDismissal() {
  return act(() => jest.advanceTimersByTime(600));
}

beforeEach(() => jest.useFakeTimers());

it('shows only the first of two open sheets', async () => {
  await renderSheets(['Export', 'Warning']);

  expect(listVisibleTitles()).toEqual(['Export']);
});

it('shows no other sheet while one is closing', async () => {
  await renderSheets(['Export']);

  await screen.rerender(<OpenSheets titles={['Warning']} />);

  expect(listVisibleTitles()).toEqual([]);
});

it('shows the waiting sheet after the first has closed', async () => {
  await renderSheets(['Export', 'Warning']);

  await screen.rerender(<OpenSheets titles={['Warning']} />);
  await finishDismissal();

  expect(listVisibleTitles()).toEqual(['Warning']);
});

it('skips a sheet that closed while it was waiting', async () => {
  await renderSheets(['Export', 'Pause', 'Warning']);

  await screen.rerender(<OpenSheets titles={['Warning']} />);
  await finishDismissal();

  expect(listVisibleTitles()).toEqual(['Warning']);
});

it('shows a nested sheet over its parent', async () => {
  await renderSheets(['Replace'], <OpenSheets titles={['Evidence']} />);

  expect(listVisibleTitles()).toEqual(['Replace', 'Evidence']);
});

it.each([
  [300, 1],
  [400, 0],
])(
  '%i ms after opening, has %i double-tap guards',
  async (elapsedMs, expectedCount) => {
    await renderSheets(['Warning']);

    await act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByTestId('double-tap-guard')).toHaveLength(
      expectedCount,
    );
  },
);
