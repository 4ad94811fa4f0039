import { useStore } from 'zustand';
import type { PreviewDevice } from '../standIns/previewDevice';

const VISIBLE_EVENT_COUNT = 4;

export function DeviceSection({ device }: { device: PreviewDevice }) {
  const isAirplaneMode = useStore(device, state => state.isAirplaneMode);
  const isDiskFull = useStore(device, state => state.isDiskFull);
  const events = useStore(device, state => state.events);

  return (
    <section>
      <h2>Phone</h2>
      <label>
        <input type="checkbox" id="sideways" />
        Sideways
      </label>
      <label>
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={event => device.setState({ isAirplaneMode: event.target.checked })}
        />
        Airplane mode
      </label>
      <label>
        <input
          type="checkbox"
          checked={isDiskFull}
          onChange={event => device.setState({ isDiskFull: event.target.checked })}
        />
        Storage full
      </label>
      <ul aria-label="Recent sound and vibration">
        {events.slice(-VISIBLE_EVENT_COUNT).map((event, index) => (
          <li key={index}>
            [{event.type}] {event.text}
          </li>
        ))}
      </ul>
    </section>
  );
}
