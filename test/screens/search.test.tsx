import { screen } from '@testing-library/react-native';

import { buildEvents } from '../factories/buildEvent';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

async function searchFromHome(query: string) {
  await renderApp({
    events: buildEvents({ subjectName: 'عبدالله', hosts: ['أبو سالم'] }, { subjectName: 'فهد' }),
  });
  await pressButton('بحث');
  await enterText('ابحث في دعواتك', query);
}

describe('search', () => {
  it('lists the matches while the user types', async () => {
    await searchFromHome('ابو عبد الله');

    expect(screen.getByText(/^زواج/)).toHaveTextContent('زواج عبدالله');
  });

  it('has a no-results state', async () => {
    await searchFromHome('تخرج');

    expect(screen.getByText('لا نتائج')).toBeOnTheScreen();
  });
});
