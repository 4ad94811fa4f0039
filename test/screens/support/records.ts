import { screen } from '@testing-library/react-native';
import { openMenuItem, pressControl, runAndFlush } from '.';

/** From Home. Opens the detail screen of the record that `listName` shows as `recordName`. */
export async function openRecord(listName, recordName) {
  await openMenuItem(listName);
  await pressControl(recordName);
}

export function getCreatedFields(app) {
  return app.api.getCalls('createRecord').map(([, fields]) => fields);
}

export function getSentPatches(app) {
  return app.api.getCalls('updateRecord').map(([, , patch]) => patch);
}

export function getButtonNames() {
  return screen.queryAllByRole('button').map(button => button.props.accessibilityLabel);
}

/** The native header has no element to press, so this calls the handler of the top screen. */
export function pressHeaderBack() {
  const stackScreens = screen.UNSAFE_root.findAll(node => node.props.onHeaderBackButtonClicked);
  return runAndFlush(() => stackScreens.at(-1).props.onHeaderBackButtonClicked());
}
