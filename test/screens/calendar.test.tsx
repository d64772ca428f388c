import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildEvent, buildEvents } from '../factories/buildEvent';
import { renderApp, type RenderAppOptions } from '../renderApp';
import { flushUpdates, pressButton, selectOption } from '../userActions';

const renderCalendar = (options?: RenderAppOptions) => renderApp({ ...options, initialUrl: '/calendar' });

function getLayoutDirection(element: ReturnType<typeof screen.getByText>): string {
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : undefined;
  return style?.direction ?? getLayoutDirection(element.parent!);
}

async function swipeMonth(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe-pager'), [
      { state: State.ACTIVE },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await flushUpdates();
}

describe('calendar', () => {
  it.each([
    ['ar', '٣١', 'rtl'],
    ['en', '31', 'ltr'],
  ] as const)('in %s shows the day %s in the %s direction', async (locale, dayNumber, expectedDirection) => {
    await renderCalendar({ preferences: { locale } });

    expect(getLayoutDirection(screen.getByText(dayNumber))).toBe(expectedDirection);
  });

  it('shows the Hijri number and the event count of a day', async () => {
    await renderCalendar({ events: buildEvents({}, {}) });

    expect(screen.getByRole('radio', { name: 'الخميس ١٤ يناير، ٦ شعبان، دعوتان' })).toHaveTextContent('١٤٦');
  });

  it('lists the events of the selected day', async () => {
    await renderCalendar({ events: [buildEvent()] });

    await selectOption(/^الخميس ١٤ يناير/);

    expect(screen.getByText('زواج فهد')).toBeOnTheScreen();
  });

  it('starts a new event on an empty day', async () => {
    await renderCalendar();

    await selectOption(/^الخميس ٢١ يناير/);
    await pressButton('لا توجد مناسبات');

    expect(screen.getByRole('button', { name: 'التاريخ، الخميس ٢١ يناير، ١٣ شعبان' })).toBeOnTheScreen();
  });

  it.each([
    ['ar', 120, 'فبراير ٢٠٢٧'],
    ['ar', -120, 'ديسمبر ٢٠٢٦'],
    ['ar', 20, 'يناير ٢٠٢٧'],
    ['en', -120, 'February 2027'],
  ] as const)('in %s follows a swipe of %i points to %s', async (locale, translationX, expectedMonth) => {
    await renderCalendar({ preferences: { locale } });

    await swipeMonth(translationX);

    expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
  });

  it('selects the first busy day of another month', async () => {
    await renderCalendar({ events: [buildEvent({ date: '2027-02-18' })] });

    await pressButton('الشهر التالي');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^الخميس ١٨ فبراير/);
  });

  it('returns to today', async () => {
    await renderCalendar();
    await pressButton('الشهر السابق');

    await pressButton('اليوم');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^الثلاثاء ١٢ يناير/);
  });
});
