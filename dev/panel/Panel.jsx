import { useEffect, useReducer } from 'react';
import { dateOf, minutesIntoDay, timeOf } from '../../src/utils/calendar';
import { samples } from '../samples';
import WidgetPicture from './WidgetPicture';

const wallOf = moment => `${dateOf(moment)}T${timeOf(minutesIntoDay(moment))}`;

const Group = ({ title, children }) => (
  <fieldset>
    <legend>{title}</legend>
    {children}
  </fieldset>
);

const Choice = ({ label, options, initial, onChange }) => (
  <label>
    {label}{' '}
    <select
      defaultValue={initial}
      onChange={event => onChange(event.target.value)}
    >
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);

const Panel = ({ phone }) => {
  const [, redraw] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(redraw, 500);
    return () => clearInterval(timer);
  }, []);

  const handleSample = name => {
    phone.load(samples[name](phone.now()));
    location.reload();
  };

  return (
    <>
      <p>
        A browser preview of a phone app. This panel plays the phone.{' '}
        <a href="?gallery">Open the gallery</a>.
      </p>
      <Group title="Sample records">
        {Object.keys(samples).map(name => (
          <button key={name} onClick={() => handleSample(name)}>
            {name}
          </button>
        ))}
      </Group>
      <Group title="Clock (clear it for the real time)">
        <input
          aria-label="Date and time"
          type="datetime-local"
          max="2099-12-31T23:59"
          defaultValue={wallOf(phone.now())}
          onChange={event => phone.setClock(event.target.value)}
        />
      </Group>
      <Group title="Tilt">
        <input
          aria-label="Pitch"
          type="range"
          max={130}
          defaultValue={0}
          onChange={event => phone.setPitch(event.target.valueAsNumber)}
        />
        <button onClick={phone.playDip}>Raise, dip, raise</button>
        <button onClick={() => phone.setPitch(null)}>No sensor</button>
      </Group>
      <Group title="System">
        <Choice
          label="App"
          options={['active', 'inactive', 'background']}
          onChange={phone.setAppState}
        />
        <button onClick={phone.pressBack}>Android Back</button>
        <button onClick={phone.tapReminder}>Tap a reminder</button>
        <Choice
          label="Notifications"
          options={['granted', 'denied']}
          initial={sessionStorage.permission}
          onChange={phone.setPermission}
        />
        <Choice
          label="Text ×"
          options={[1, 1.3, 2]}
          onChange={scale => phone.setTextScale(Number(scale))}
        />
      </Group>
      <Group title="Voice (audible if this browser has an offline Japanese one)">
        <Choice
          label="Japanese voice"
          options={['installed', 'none']}
          onChange={choice => phone.setVoice(choice === 'installed')}
        />
        <Choice
          label="Screen reader"
          options={['off', 'on']}
          onChange={choice => phone.setScreenReader(choice === 'on')}
        />
      </Group>
      <Group title="What the app asked for">
        <ul>
          <li>Pulses: {phone.pulses}</li>
          <li>Screen kept on: {phone.awake ? 'yes' : 'no'}</li>
          <li>Lines spoken: {phone.spoken.length}</li>
          <li>Reminders: {phone.reminders.join(', ') || 'none'}</li>
          <li>Next reminder: {phone.upcomingReminders(8)[0] ?? 'none'}</li>
        </ul>
      </Group>
      <Group title="Widget, and the last shared image">
        {phone.widget && (
          <WidgetPicture snapshot={phone.widget} onTap={phone.tapWidget} />
        )}
        {phone.shared.length > 0 && (
          <img alt="The shared card" src={phone.shared.at(-1)} width={140} />
        )}
      </Group>
    </>
  );
};

export default Panel;
