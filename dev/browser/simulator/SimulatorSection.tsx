import { useStore } from 'zustand';
import type { PreviewDevice } from '../standIns/previewDevice';
import type { DriveSimulator } from './driveSimulator';

const SKIP_DISTANCE_M = 500;
const SIGNAL_OPTIONS = [
  { signal: 'good', label: 'Good signal' },
  { signal: 'noisy', label: 'Poor signal (10 m of noise)' },
  { signal: 'none', label: 'No signal, as in a tunnel' },
] as const;

interface SimulatorSectionProps {
  simulator: DriveSimulator;
  device: PreviewDevice;
}

export function SimulatorSection({ simulator, device }: SimulatorSectionProps) {
  const settings = useStore(simulator.settings);
  const updateSettings = simulator.settings.setState;
  const isLocationDenied = useStore(device, state => state.locationPermission !== 'granted');

  return (
    <section>
      <h2>Drive simulator</h2>
      <p>Start a route in the app, then drive it.</p>
      <p>
        <button onClick={() => updateSettings({ isDriving: !settings.isDriving })}>
          {settings.isDriving ? 'Pause' : 'Drive'}
        </button>{' '}
        <button onClick={() => simulator.skipAhead(SKIP_DISTANCE_M)}>
          Skip {SKIP_DISTANCE_M} m
        </button>
      </p>
      <p>
        <button onClick={simulator.takeWrongTurn}>Wrong turn</button>{' '}
        <button onClick={simulator.followRoute}>Back to the route</button>
      </p>
      <label>
        <input
          type="range"
          min={5}
          max={120}
          step={5}
          value={settings.speedKmh}
          onChange={event => updateSettings({ speedKmh: event.target.valueAsNumber })}
        />
        Speed {settings.speedKmh} km/h
      </label>
      <label>
        <input
          type="range"
          min={1}
          max={10}
          value={settings.timeScale}
          onChange={event => updateSettings({ timeScale: event.target.valueAsNumber })}
        />
        Time ×{settings.timeScale}
      </label>
      <label>
        <input
          type="checkbox"
          checked={settings.obeysAdvice}
          onChange={event => updateSettings({ obeysAdvice: event.target.checked })}
        />
        Obey the speed advice
      </label>
      {SIGNAL_OPTIONS.map(({ signal, label }) => (
        <label key={signal}>
          <input
            type="radio"
            name="signal"
            checked={settings.signal === signal}
            onChange={() => updateSettings({ signal })}
          />
          {label}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          checked={isLocationDenied}
          onChange={event =>
            device.setState({ locationPermission: event.target.checked ? 'blocked' : 'granted' })
          }
        />
        Location permission denied
      </label>
    </section>
  );
}
