import { screen } from '@testing-library/react-native';
import {
  blockedResponse,
  cranePermit,
  createRoute,
  riverBridgeCondition,
  route,
} from '../../standIns';
import { getMapProps, pressControl, runAndFlush } from '../support';
import { openNavigate } from './support';

/** A host element gets a new props object whenever the component that creates it renders. */
function captureHostProps() {
  const elements = screen.UNSAFE_root.findAll(element => typeof element.type === 'string');
  return new Map(elements.map(element => [element, element.props]));
}

function listRenderedElements(previousProps) {
  return [...captureHostProps()]
    .filter(([element, props]) => previousProps.get(element) !== props)
    .map(([element]) => element);
}

describe('Navigate', () => {
  it('shows the next maneuver, its distance and its road', async () => {
    const { sendFix } = await openNavigate();
    await sendFix([2700, 0]);
    expect(screen.getByLabelText('Next manoeuvre')).toHaveTextContent(
      /300 m.*Turn left.*Wharf Road/,
    );
  });

  it('shows the lanes before a junction', async () => {
    const lanes = [
      { directions: ['left'], isActive: true },
      { directions: ['straight'], isActive: false },
    ];
    const maneuvers = route.maneuvers.map(maneuver => ({ ...maneuver, lanes }));
    const { sendFix } = await openNavigate({ route: createRoute({ maneuvers }) });
    await sendFix([2700, 0]);
    expect(screen.getByLabelText(/^Use lane 1 of 2/)).toBeOnTheScreen();
  });

  it('shows a warning with its distance and condition', async () => {
    const { sendFix } = await openNavigate();
    await sendFix([1300, 0]);
    expect(screen.getByRole('button', { name: 'Warning: River Bridge' })).toHaveTextContent(
      /700 m.*10 km\/h/,
    );
  });

  it('says to slow down above the advised speed', async () => {
    const { sendFix } = await openNavigate();
    await sendFix([1850, 0], { speedMps: 5 });
    expect(screen.getByLabelText('Speed advisory 10 km/h')).toBeOnTheScreen();
    expect(screen.getByText('Slow down')).toBeOnTheScreen();
  });

  it('shows that it is re-routing until the answer arrives', async () => {
    const { app, driveWrongTurn } = await openNavigate();
    app.api.delayNext('calculateRoutes');
    await driveWrongTurn();
    expect(screen.getByText('Re-routing')).toBeOnTheScreen();
  });

  it('points back to the route when there is no compliant alternative', async () => {
    const { app, driveWrongTurn } = await openNavigate();
    app.api.setHandler('calculateRoutes', () => blockedResponse);
    await driveWrongTurn();
    expect(screen.getByText('Return to planned route')).toBeOnTheScreen();
    expect(screen.getByText('Behind you')).toBeOnTheScreen();
  });

  it('raises the alarm for a closed structure ahead when off the route', async () => {
    const { app, drivePath } = await openNavigate();
    await runAndFlush(() => app.connectivity.setOnline(false));
    await drivePath([
      [900, 0],
      [1000, 0],
      [1000, 1000],
    ]);
    expect(screen.getByLabelText('Stop: Mill Bridge')).toHaveTextContent(/500 m/);
  });

  it('keeps the pilot requirement of a new route on the screen until it is accepted', async () => {
    const { app, driveWrongTurn } = await openNavigate();
    app.backend.putRecord('permits', {
      ...cranePermit,
      conditions: [{ ...riverBridgeCondition, pilotRequired: true }],
    });
    await driveWrongTurn();
    await pressControl('Review 1 change');
    expect(screen.getByText(/pilot required/)).toBeOnTheScreen();

    await pressControl('Accept');
    expect(screen.queryByText('Review 1 change')).toBeNull();
  });

  it('follows the vehicle again after Recentre', async () => {
    await openNavigate();
    await runAndFlush(() => getMapProps().onPan());
    expect(getMapProps().camera.mode).toBe('free');

    await pressControl('Recentre');
    expect(getMapProps().camera.mode).toBe('follow');
  });

  it('mutes speech', async () => {
    const { app, sendFix } = await openNavigate();
    await pressControl('Mute voice');
    await sendFix([2700, 0]);
    expect(app.speech.utterances).toEqual([]);
  });

  it('pauses the trip from the sheet', async () => {
    await openNavigate();
    await pressControl('Show trip details');
    await pressControl('Pause');
    expect(screen.getByText('Trip paused')).toBeOnTheScreen();
  });

  it('returns Home after End is confirmed', async () => {
    await openNavigate();
    await pressControl('End');
    await pressControl('End trip');
    expect(screen.getByRole('button', { name: 'Plan route' })).toBeOnTheScreen();
  });

  it('shows the arrival', async () => {
    const { drivePath } = await openNavigate();
    await drivePath([
      [3000, 2900],
      [3000, 3000],
    ]);
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });
});

describe('a fix', () => {
  it('that changes no figure moves the puck and renders nothing', async () => {
    const { app, sendFix } = await openNavigate();
    await sendFix([300, 0], { speedMps: 2 });
    const hostProps = captureHostProps();
    const puckMoveCount = app.puckPositions.length;

    await sendFix([302, 0], { speedMps: 2 });
    expect(listRenderedElements(hostProps)).toHaveLength(0);
    expect(app.puckPositions).toHaveLength(puckMoveCount + 1);
  });

  it('that changes the distance to the turn renders only that figure and its bar', async () => {
    const { sendFix } = await openNavigate();
    await sendFix([2700, 0], { speedMps: 10 });
    const hostProps = captureHostProps();

    await sendFix([2710, 0], { speedMps: 10 });
    const [figure, ...otherElements] = listRenderedElements(hostProps);
    expect(figure).toHaveTextContent('290 m');
    expect(otherElements.map(element => element.type)).toEqual(['Text', 'View', 'View']);
  });
});

describe('the Warnings list', () => {
  async function openWarnings() {
    const { sendFix } = await openNavigate();
    await sendFix([2500, 0]);
    await pressControl('Warnings ahead');
  }

  it('has every warning of the trip, with its position', async () => {
    await openWarnings();
    expect(screen.getByRole('button', { name: 'River Bridge' })).toHaveTextContent(/Passed/);
    expect(screen.getByRole('button', { name: 'Rail Overpass' })).toHaveTextContent(/In 2 km/);
  });

  it('opens the detail of a structure', async () => {
    await openWarnings();
    await pressControl('Rail Overpass');
    expect(screen.getByText('Overpass · you drive under it')).toBeOnTheScreen();
  });
});
