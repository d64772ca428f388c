import { renderApp, type RenderAppOptions } from '../renderApp';
import { enterText, pressButton, selectOption } from '../userActions';

export async function renderTribeCalendar(options?: RenderAppOptions) {
  const app = await renderApp({ ...options, initialUrl: '/tribes' });
  await pressButton('اختر قبيلتك');
  await pressButton('عتيبة');
  return app;
}

export async function renderFilledRegistration() {
  const app = await renderTribeCalendar();
  await selectOption(/^الخميس ٢١ يناير/);
  await pressButton('سجّل زواجي');
  await enterText('عائلة العريس', ' آل  ناصر');
  await enterText('عائلة العروس', 'آل حمد');
  await enterText('المدينة', 'الرياض');
  await enterText('رقم الجوال', '٠٥٠ ١٢٣ ٤٥٦٧');
  return app;
}

export async function submitRegistration() {
  await pressButton('أرسل رمز التأكيد');
  await enterText('رمز التأكيد', '٤٨٢ 913');
  await pressButton('أرسل للمراجعة');
}
