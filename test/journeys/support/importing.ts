/** On the first step of the import screen. `content` is text or bytes. */
export async function chooseCsvFile(phone, content, name = 'bridges.csv') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose a CSV file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Returns "latitude,longitude" of one of the district's structures. */
export function getPositionCells(backend, structureName) {
  const { lat, lon } = backend.area.structures.find(({ name }) => name === structureName);
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}
