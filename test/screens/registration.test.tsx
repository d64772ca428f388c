import { act, screen } from '@testing-library/react-native';

import { PENDING_SUBMISSION } from '../factories/apiFixtures';
import { renderApp } from '../renderApp';
import { advanceTime, enterText, flushUpdates, pressButton } from '../userActions';
import { renderFilledRegistration, submitRegistration } from './tribeActions';

async function registerAndOpenSubmissions() {
  const app = await renderFilledRegistration();
  await submitRegistration();
  await pressButton('تابع طلبك');
  return app;
}

async function retrySubmissionAfterTimeout() {
  const { apiTransport } = (await renderFilledRegistration()).services;
  apiTransport.setUnresponsive('POST /entries');
  await submitRegistration();
  await advanceTime(10_000);
  apiTransport.setResponse('POST /entries');
  await pressButton('أرسل للمراجعة');
  return apiTransport;
}

describe('registration form', () => {
  it('shows how many weddings the selected date has', async () => {
    await renderFilledRegistration();

    expect(screen.getByText('زواجان في هذه الليلة')).toBeOnTheScreen();
  });

  it('requests no code for an invalid number', async () => {
    const { services } = await renderFilledRegistration();
    await enterText('رقم الجوال', '0112345678');

    await pressButton('أرسل رمز التأكيد');

    expect(screen.getByText(/اكتب رقم جوال خليجيًا صحيحًا/)).toBeOnTheScreen();
    expect(services.apiTransport.listRequests('POST /otp/send')).toEqual([]);
  });

  it('submits the cleaned values with the submit token', async () => {
    const { services } = await renderFilledRegistration();

    await submitRegistration();

    const [{ body, headers }] = services.apiTransport.listRequests('POST /entries');
    expect(headers.authorization).toBe('Bearer submit-token');
    expect(JSON.parse(body ?? '')).toEqual({
      tribeId: 'sa-otaibah',
      date: '2027-01-21',
      groomFamilyName: 'آل ناصر',
      brideFamilyName: 'آل حمد',
      city: 'الرياض',
      phoneE164: '+966501234567',
    });
  });

  it('shows the message of a refusal and keeps the values', async () => {
    const { services } = await renderFilledRegistration();
    services.apiTransport.setError('POST /entries', {
      code: 'duplicate_entry',
      message: 'عندك طلب لهذه الليلة',
    });

    await submitRegistration();

    expect(screen.getByText('عندك طلب لهذه الليلة')).toBeOnTheScreen();
    expect(screen.getByLabelText('عائلة العروس')).toHaveDisplayValue('آل حمد');
  });
});

describe('code entry', () => {
  it('sends the code in ASCII digits', async () => {
    const { services } = await renderFilledRegistration();

    await submitRegistration();

    expect(services.apiTransport.listRequests('POST /otp/verify')[0].body).toContain('"code":"482913"');
  });

  it('shows the tries left after a wrong code', async () => {
    const { services } = await renderFilledRegistration();
    services.apiTransport.setError('POST /otp/verify', {
      code: 'code_incorrect',
      message: 'الرمز غير صحيح',
      attemptsLeft: 2,
    });

    await submitRegistration();

    expect(screen.getByText('بقيت لك محاولتان')).toBeOnTheScreen();
  });

  it('offers a new code once the countdown ends', async () => {
    await renderFilledRegistration();
    await pressButton('أرسل رمز التأكيد');
    expect(screen.getByText('يمكنك طلب رمز جديد بعد ٦٠ ثانية')).toBeOnTheScreen();

    await advanceTime(60_250);

    expect(screen.getByRole('button', { name: 'أرسل رمزًا جديدًا' })).toBeOnTheScreen();
  });

  it('retries a timed-out submission with the same idempotency key', async () => {
    const [firstRequest, secondRequest] = (await retrySubmissionAfterTimeout()).listRequests('POST /entries');

    expect(secondRequest.headers).toHaveProperty('idempotency-key', firstRequest.headers['idempotency-key']);
  });

  it('does not verify the single-use code again for a retry', async () => {
    expect((await retrySubmissionAfterTimeout()).listRequests('POST /otp/verify')).toHaveLength(1);
  });
});

describe('my submissions', () => {
  it('shows a new submission as pending', async () => {
    await registerAndOpenSubmissions();

    expect(screen.getByText('آل ناصر وآل حمد')).toBeOnTheScreen();
    expect(screen.getByText('قيد المراجعة')).toBeOnTheScreen();
  });

  it('does not add a pending submission to the entries that the server lists', async () => {
    await registerAndOpenSubmissions();

    await pressButton('رجوع');

    expect(screen.getAllByText(/^آل /).map((text) => text.props.children)).toEqual([
      'آل سعد وآل فهد',
      'آل علي وآل صالح',
    ]);
  });

  it('shows a rejection with its reason after a push message', async () => {
    const { services } = await registerAndOpenSubmissions();
    services.apiTransport.setResponse('GET /submissions', [
      { ...PENDING_SUBMISSION, status: 'rejected', rejectReason: 'الطلب مكرر' },
    ]);

    act(() => services.push.emitMessage());
    await flushUpdates();

    expect(screen.getByText(/السبب: .الطلب مكرر/)).toBeOnTheScreen();
  });

  it('shows the local mirror after an offline restart', async () => {
    const { services, unmount } = await registerAndOpenSubmissions();
    unmount();
    services.network.setOnline(false);

    await renderApp({ services, initialUrl: '/tribes/submissions' });

    expect(screen.getByText('آل ناصر وآل حمد')).toBeOnTheScreen();
  });

  it('does not use a token that outlived a reinstall', async () => {
    const { services, unmount } = await registerAndOpenSubmissions();
    unmount();
    services.keyValueStorage.items.clear();

    await renderApp({ services, initialUrl: '/tribes/submissions' });

    expect(screen.getByText('لا طلبات بعد')).toBeOnTheScreen();
  });

  it('recovers the submissions by verifying again', async () => {
    await renderApp({ initialUrl: '/tribes/submissions' });

    await pressButton('استرجع طلباتي');
    await enterText('رقم الجوال', '00966501234567');
    await pressButton('أرسل رمز التأكيد');
    await enterText('رمز التأكيد', '482913');
    await pressButton('استرجع طلباتي');

    expect(screen.getByText('آل ناصر وآل حمد')).toBeOnTheScreen();
  });
});
