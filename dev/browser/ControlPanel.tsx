import { DAY_MS, MINUTE_MS } from '@tsumoru/domain/days';
import { PURCHASE_OUTCOMES } from '../standIns/purchases';
import { TEST_LOGINS } from '../testLogins';
import { useControls, type Controls } from './controlsStore';
import { database } from './storage';

const SAMPLE_SIZES = [100, 10_000];
const CLOCK_STEPS = [
  { label: '−1 hour', offsetMs: -60 * MINUTE_MS },
  { label: '+5 min', offsetMs: 5 * MINUTE_MS },
  { label: '+25 min', offsetMs: 25 * MINUTE_MS },
  { label: '+1 day', offsetMs: DAY_MS },
  { label: '+8 days', offsetMs: 8 * DAY_MS },
];

async function reinstallApp(query: string): Promise<void> {
  await database.clear();
  localStorage.clear();
  location.assign(`${location.pathname}?controls${query}`);
}

function Toggle({ name, label }: { name: keyof Controls; label: string }) {
  const isChecked = useControls((controls) => controls[name] === true);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => useControls.setState({ [name]: !isChecked })}
      />
    </label>
  );
}

interface SelectProps {
  name: 'permission' | 'purchaseOutcome';
  label: string;
  options: readonly string[];
}

function Select({ name, label, options }: SelectProps) {
  const value = useControls((controls) => controls[name]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => useControls.setState({ [name]: event.target.value })}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function ControlPanel() {
  const clockOffsetMs = useControls((controls) => controls.clockOffsetMs);
  return (
    <aside className="controls" aria-label="Preview controls">
      <fieldset>
        <legend>Replace all data with</legend>
        <button onClick={() => void reinstallApp('')}>A fresh install</button>
        {SAMPLE_SIZES.map((size) => (
          <button key={size} onClick={() => void reinstallApp(`&sample=${size}`)}>
            {size} logs
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Clock: {Math.round(clockOffsetMs / MINUTE_MS)} min from real time</legend>
        {CLOCK_STEPS.map(({ label, offsetMs }) => (
          <button
            key={label}
            onClick={() => useControls.setState({ clockOffsetMs: clockOffsetMs + offsetMs })}
          >
            {label}
          </button>
        ))}
        <button onClick={() => useControls.setState({ clockOffsetMs: 0 })}>Reset</button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Toggle name="isOffline" label="Offline" />
        <Toggle name="isStorageFull" label="Storage is full" />
        <Toggle name="allowsExactAlarms" label="Exact alarms allowed" />
        <Select
          name="permission"
          label="Notifications"
          options={['undetermined', 'granted', 'denied']}
        />
      </fieldset>
      <fieldset>
        <legend>App store and ads</legend>
        <Select name="purchaseOutcome" label="A purchase" options={PURCHASE_OUTCOMES} />
        <Toggle name="doesAdFail" label="Ads fail to load" />
      </fieldset>
      <fieldset>
        <legend>Test logins</legend>
        {TEST_LOGINS.map(({ email, password, hasPlus }) => (
          <output key={email}>
            {email} / {password} {hasPlus && '(Plus)'}
          </output>
        ))}
      </fieldset>
    </aside>
  );
}
