import { act, screen, userEvent } from '@testing-library/react-native';

import { builtInQuestionnaires } from '@/functions/setup/builtIn';
import { beginAccount } from '@/stores/account';

import { buildMedicine } from '../support/medications';
import { buildProfile, createMemoryPersistence } from '../support/memoryServices';
import { renderApp } from '../support/renderApp';

const tapButton = async (name) => userEvent.press((await screen.findAllByRole('button', { name }))[0]);

const openScreen = async (tabName, ...buttonNames) => {
  await userEvent.press(screen.getByRole('tab', { name: tabName }));
  for (const name of buttonNames) await tapButton(name);
};

const renderSignedIn = async (profileFields = {}) => {
  const persistence = createMemoryPersistence();
  const { records } = await beginAccount(persistence, buildProfile(profileFields));
  await records.save('diary', 'entry', { date: '2027-01-05', mood: 4, body: '<b>A walk</b>', createdAt: 1 });
  await records.save('medications', 'medicine', buildMedicine());
  const { queries } = await renderApp(persistence);
  await act(async () =>
    queries.setQueryData(
      ['questionnaires'],
      builtInQuestionnaires.map((questionnaire) => ({ ...questionnaire, version: 1 }))
    )
  );
};

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-05T09:00-05:00') });
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const errors = console.error.mock.calls.map(([message]) => message);
  console.error.mockRestore();
  expect(errors).toEqual([]);
});

test('sign-up is disabled until the consents are ticked', async () => {
  await renderApp(createMemoryPersistence());
  await tapButton('Create an account');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('crisis numbers are shown when the key store fails at launch', async () => {
  await renderApp({
    ...createMemoryPersistence(),
    keyStore: { get: () => Promise.reject(new Error('Injected failure')) }
  });
  expect(screen.getByRole('button', { name: 'Call 109' })).toBeOnTheScreen();
});

test('the lock hides the tabs from assistive technology', async () => {
  const persistence = createMemoryPersistence();
  const { lock } = await beginAccount(persistence, buildProfile());
  await lock.setPin('2580');
  await renderApp(persistence);
  expect(screen.getByText('Ondol is locked')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a checkup runs from its first question to the result', async () => {
  await renderSignedIn();
  await openScreen('Checkup', 'Post-traumatic stress');
  await userEvent.press(screen.getByRole('radio', { name: 'No' }));
  await tapButton('Submit');
  expect(await screen.findByLabelText('Score 0 of 5')).toBeOnTheScreen();
});

test('a dose marked taken can be undone', async () => {
  await renderSignedIn();
  await openScreen('More', 'Medications', 'Mark taken: Sertraline, 08:00', 'Undo: Sertraline, 08:00');
  expect(await screen.findByRole('button', { name: 'Mark taken: Sertraline, 08:00' })).toBeOnTheScreen();
});

test.each([
  [['Home', 'Get help now', 'A minute of breathing', 'Start'], 'Breathe in'],
  [['Diary', 'A walk', 'Options'], 'Delete entry'],
  [['Diary', 'New entry', 'Date: Today'], 'Choose'],
  [['Diary', 'Look back'], /Average mood 4.0/],
  [['Diary', 'Search'], '1 entry'],
  [['Checkup', 'History'], 'No results yet'],
  [['Challenge', 'New post'], '0 / 500'],
  [['More', 'Periodicals'], 'This didn’t load'],
  [['More', 'Counseling', 'Chat'], /Not for emergencies/],
  [['More', 'Medications', 'Add a medicine', 'Time 1: 08:00'], 'Choose'],
  [['More', 'Medications', 'Dose history'], '0 of 4 doses taken'],
  [['More', 'Safety plan', 'Write my plan'], '1 of 6'],
  [['More', 'Visit summary'], /0 of 4 doses taken/],
  [['More', 'Reminders'], 'Send a test reminder'],
  [['More', 'Contact & hours'], 'Call 02-000-0199'],
  [['More', 'Account', 'App lock'], 'Lock with a PIN']
])('a member’s screen at %j renders', async (path, expectedText) => {
  await renderSignedIn();
  await openScreen(...path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [['Staff', 'Inbox'], 'This didn’t load'],
  [['Staff', 'Member lookup'], 'This didn’t load'],
  [['Staff', 'Periodical editor', 'New issue'], 'Choose a cover']
])('a counselor’s screen at %j renders', async (path, expectedText) => {
  await renderSignedIn({ role: 'counselor' });
  await openScreen(...path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
