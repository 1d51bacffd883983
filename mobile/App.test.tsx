import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createSampleRecords } from '../dev/sample/createSampleRecords';
import { createMemoryStorage } from '../test/unit/memoryStorage';
import { buildData, buildGoal, buildLog, buildTextbook, TODAY } from '../test/unit/records';
import { createManualClock, toStorageEntries } from '../test/unit/store';
import { App } from './App';

// These tests use React Native's own components and only the services of a release build.

jest.useFakeTimers();

async function launchApp({ records = {}, ...overrides } = {}) {
  const services = {
    storage: createMemoryStorage(toStorageEntries(buildData(records))),
    clock: createManualClock(),
    notifications: {
      getAccess: async () => ({ permission: 'granted', allowsExactAlarms: true }),
      replaceScheduled: async () => {},
      setTimerStatus: async () => {},
      onPress: () => () => {},
    },
    getLocale: () => 'en-US',
    playHaptic: () => {},
    hideSplash: jest.fn(),
    setSystemAppearance: () => {},
    ...overrides,
  };
  render(<App services={services} />);
  await act(async () => {});
  return services;
}

async function pressControl(name, role = 'button') {
  await act(async () =>
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1), { nativeEvent: {} }),
  );
}

describe('a failed read', () => {
  function launchWithFailingRead() {
    const storage = createMemoryStorage(toStorageEntries(buildData()));
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
    return launchApp({ storage });
  }

  test('hides the splash and explains the failure', async () => {
    const { hideSplash } = await launchWithFailingRead();
    expect(hideSplash).toHaveBeenCalled();
    expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await launchWithFailingRead();
    await pressControl('Try again');
    expect(screen.getByText('No study logged today')).toBeOnTheScreen();
  });
});

test('a crash in a screen offers a way back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp({
    DateTimePicker() {
      throw new Error('Simulated crash');
    },
  });
  await pressControl('Add log');
  await pressControl('Date: Today');
  await pressControl('Go back');
  consoleError.mockRestore();
  expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
});

test('a build without a PurchaseService says that purchases are unavailable', async () => {
  await launchApp();
  await pressControl('Plan', 'tab');
  await pressControl('Copy last week');
  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
  await pressControl('Close');
});

// On a phone, a tab that is not shown is suspended, which must not block deferred updates.
describe('a log saved while Home is frozen', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Analysis', 'tab');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    for (const name of ['Add log', '45', 'Save']) await pressControl(name);
  });

  test('is confirmed by a toast', () => {
    expect(screen.getByText('Log saved')).toBeOnTheScreen();
  });

  test('is listed when Home is shown again', async () => {
    await pressControl('Home', 'tab');
    expect(screen.getByText('Logged today')).toBeOnTheScreen();
  });
});

test('Home shows a textbook goal without decoding old logs', async () => {
  const parseJson = jest.spyOn(JSON, 'parse');
  await launchApp({
    records: {
      textbooks: [buildTextbook({ id: 'book', title: 'Core Words' })],
      goals: [buildGoal({ type: 'textbookFinish', textbookId: 'book', deadline: '2027-01-31' })],
      logs: [buildLog(), buildLog({ id: 'old-log', date: '2026-06-01' })],
    },
  });
  expect(screen.getByText('Core Words')).toBeOnTheScreen();
  expect(parseJson).not.toHaveBeenCalledWith(expect.stringContaining('old-log'));
  parseJson.mockRestore();
});

test('the language follows the phone', async () => {
  await launchApp({ getLocale: () => 'ja-JP' });
  expect(screen.getByRole('tab', { name: 'ホーム' })).toBeOnTheScreen();
});

test.each([
  ['Home', ['Timer', 'Start'], '25:00'],
  ['Home', ['Add log', '45', 'Save'], 'Log saved'],
  ['Home', ['History'], 'January 2027'],
  ['Home', ['Textbooks', /^Core Words/], 'Time spent'],
  ['Home', ['Goals', 'Add goal'], 'Target minutes'],
  ['Home', ['Settings', /^Subjects/, 'Math'], 'Colour'],
  ['Plan', ['Add plan'], 'Planned minutes'],
  ['Records', [/^National Mock/, 'Edit'], 'Edit test'],
  ['Analysis', [], 'Score percentage'],
])('the %s tab, then %p, shows "%s"', async (tabName, buttonNames, expectedText) => {
  const options = { seed: 1, logCount: 60, planCount: 10, testCount: 1, language: 'en' };
  await launchApp({ records: createSampleRecords(options, TODAY) });
  await pressControl(tabName, 'tab');
  for (const name of buttonNames) await pressControl(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
