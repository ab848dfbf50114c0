import { renderWithProviders } from '@test/support/renderWithProviders';
import { fireEvent, screen } from '@testing-library/react-native';

import { StatsOverview } from './StatsOverview';

beforeEach(async () => {
  const days = [
    { day: '2026-01-11', views: 4, saves: 3, calendarAdds: 0 },
    { day: '2026-01-12', views: 70, saves: 1, calendarAdds: 0 },
    { day: '2026-01-13', views: 0, saves: 0, calendarAdds: 0 },
  ];
  const totals = { views: 74, saves: 4, calendarAdds: 0 };
  await renderWithProviders(<StatsOverview stats={{ totals, days, plans: [] }} />);
});

it('shows the value of the busiest day at first', () => {
  expect(screen.getByText('12 Jan · 70')).toBeOnTheScreen();
});

it('shows the value of a touched day', () => {
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 250 } });

  expect(screen.getByText('13 Jan · 0')).toBeOnTheScreen();
});

it('summarizes the chart for a screen reader', () => {
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Views per day. Best day: 12 January, 70 views',
  );
});

it('lets a screen reader step through the days', () => {
  const chart = screen.getByRole('adjustable');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '11 January, 4 views' });
});

it('charts the metric of a pressed total', () => {
  fireEvent.press(screen.getByRole('radio', { name: '4 saves' }));

  expect(screen.getByText('11 Jan · 3')).toBeOnTheScreen();
});

it('explains a metric without activity', () => {
  fireEvent.press(screen.getByRole('radio', { name: '0 calendar adds' }));

  expect(screen.getByText(/^Nobody has added your plans/)).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});
