import { screen } from '@testing-library/react-native';

import { buildEvent, buildEvents } from '../factories/buildEvent';
import { renderApp } from '../renderApp';
import { advanceTime, pressButton, returnToForeground, selectTab } from '../userActions';

describe('home', () => {
  it('groups the list by month', async () => {
    await renderApp({ events: buildEvents({ date: '2027-02-04' }, { date: '2027-01-28' }) });

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'دعواتي',
      'يناير ٢٠٢٧',
      'فبراير ٢٠٢٧',
    ]);
  });

  it('renders only a window of a long list', async () => {
    await renderApp({ events: buildEvents(...Array(500).fill({ date: '2027-03-01' })) });

    expect(screen.getAllByText('زواج فهد').length).toBeLessThan(40);
  });

  it('opens an ongoing event from its banner', async () => {
    const { getPathname } = await renderApp({
      events: [buildEvent({ date: '2027-01-12', startTime: '15:00' })],
    });

    await pressButton('الآن');

    expect(getPathname()).toBe('/event/event-1');
  });

  it.each([
    ['السابقة', 'لا دعوات سابقة'],
    ['بلا تاريخ', 'كل دعواتك لها تاريخ'],
  ])('has an empty state for the tab %s', async (tabName, expectedTitle) => {
    await renderApp({ events: [buildEvent()] });

    await selectTab(tabName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('moves an event to Past at midnight', async () => {
    await renderApp({ events: [buildEvent({ date: '2027-01-12' })], now: new Date('2027-01-12T23:59:30') });

    await advanceTime(60_000);

    expect(screen.getByRole('tab', { name: 'السابقة' })).toHaveTextContent('السابقة١');
  });

  it('shows the current date on return to the foreground', async () => {
    await renderApp();
    jest.setSystemTime(new Date('2027-01-15T08:00'));

    await returnToForeground();

    expect(screen.getByText('الجمعة ١٥ يناير، ٧ شعبان')).toBeOnTheScreen();
  });
});
