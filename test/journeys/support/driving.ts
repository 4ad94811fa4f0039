/** On Plan, with a route selected that needs no acceptance. */
export async function startSelectedRoute(phone) {
  await phone.pressButton('View route');
  await phone.pressButton('Start');
  await phone.pressButton('Start navigation');
  await phone.getByRole('button', { name: 'End', exact: true }).waitFor();
}

/** Delivers one fix for each simulated second at 60 km/h, so it can overshoot by 17 m. */
export function driveDistance(phone, distanceM) {
  return phone.page.evaluate(value => window.preview.simulator.skipAhead(value), distanceM);
}

/** Makes `driveDistance` follow `points` until the app changes its route. */
export function followPath(phone, points) {
  return phone.page.evaluate(value => window.preview.simulator.followPath(value), points);
}

/** `type` is `speech`, `tone` or `pulse`. */
export async function listEventTexts(phone, type) {
  const { events } = await phone.getDeviceState();
  return events.filter(event => event.type === type).map(event => event.text);
}
