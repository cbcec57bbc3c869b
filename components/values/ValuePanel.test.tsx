import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { buildItem } from '@/dev/testing/buildItem';
import { buildGradeRange } from '@/dev/testing/buildValuation';
import { renderScreen } from '@/dev/testing/renderApp';

import { ValuePanel } from './ValuePanel';

const MONTHS = [{ date: '2026-01-31', valueRanges: [buildGradeRange('used', [30, 50])] }];

async function renderPanel({
  type = 'set',
  ageInHours = 1,
  sources = ['auction'],
  months = MONTHS,
} = {}) {
  const item = buildItem({ type });
  const fields = {
    currency: 'USD',
    computedAt: subHours(new Date(), ageInHours).toISOString(),
    sources,
  };
  const valueRanges = [buildGradeRange('used', [40, 65]), buildGradeRange('new_sealed')].map(
    (range) => ({ ...range, ...fields }),
  );
  const route = `GET /catalog/${item.id}/value-history`;
  await renderScreen(<ValuePanel item={item} valueRanges={valueRanges} />, {
    prepare: ({ server }) =>
      months
        ? server.setResponse(route, { currency: 'USD', months })
        : server.setError(route, 500, 'internal_error'),
  });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
}

it('shows a range with its sample size and window', async () => {
  await renderPanel();

  expect(screen.getByText('Used: $40–65 · 23 sales · last 90 days')).toBeOnTheScreen();
});

it('shows the number of sales when there are too few', async () => {
  await renderPanel();

  expect(screen.getByText('Sealed: Not enough sales data (3)')).toBeOnTheScreen();
});

it.each([
  [47, 0],
  [49, 1],
])('after %d hours has %d "stale" badges', async (ageInHours, expectedCount) => {
  await renderPanel({ ageInHours });

  expect(screen.queryAllByText('stale')).toHaveLength(expectedCount);
});

it('labels invented sales', async () => {
  await renderPanel({ sources: ['sample'] });

  expect(screen.getByText('Sample data')).toBeOnTheScreen();
});

it("says that a part's range is per piece", async () => {
  await renderPanel({ type: 'part' });

  expect(screen.getByText('Per piece, across all colours')).toBeOnTheScreen();
});

it('describes the history chart to screen readers', async () => {
  await renderPanel();

  expect(screen.getByRole('img', { name: /Used: Jan \$30–50/ })).toBeOnTheScreen();
});

it('omits the chart when no month had a range', async () => {
  await renderPanel({ months: [] });

  expect(screen.queryByText('Last 12 months')).not.toBeOnTheScreen();
});

it('offers a retry when the history fails to load', async () => {
  await renderPanel({ months: null });

  expect(screen.getByRole('button', { name: "Couldn't load – retry" })).toBeOnTheScreen();
});
