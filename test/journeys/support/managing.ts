import { addDays } from '@spanwise/core';
import { getToday } from './planning';

export async function openMenuItem(phone, name) {
  await phone.pressButton('Menu');
  await phone.pressButton(name);
}

export function pressHeaderBack(phone) {
  return phone.getByLabel(/back$/i).first().click();
}

export async function fillFields(phone, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await phone.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function pressOption(phone, role, name) {
  return phone.getByRole(role, { name, exact: true }).click();
}

export async function chooseDate(phone, label, day) {
  await phone.pressButton(new RegExp(`^${label}:`));
  await phone.getByLabel('Date', { exact: true }).fill(day);
  await phone.pressButton('Confirm');
}

/** On Vehicles. Ends on the new vehicle. */
export async function addCrane(phone) {
  await phone.pressButton('Add vehicle');
  await phone.pressButton('Start from a preset');
  await phone.pressButton('3-axle all-terrain crane');
  await fillFields(phone, { Name: 'Crane 1' });
  await pressOption(phone, 'checkbox', 'I have checked these figures');
  await phone.pressButton('Save');
}

/** On the permit form. */
export async function fillPermit(phone) {
  await fillFields(phone, { Reference: 'OW-1' });
  await chooseDate(phone, 'Valid to', addDays(getToday(), 90));
  await pressOption(phone, 'checkbox', 'Heavy Haul');
}

/** In the corridor editor. */
export async function searchForPoint(phone, buttonName, placeName) {
  await phone.pressButton(buttonName);
  await phone.getByRole('textbox').fill(placeName);
  await phone.pressButton(placeName);
}

/** Starts and ends on Home. Resolves to the invite code. */
export async function inviteDriver(phone) {
  await openMenuItem(phone, 'Users');
  await phone.pressButton('Invite user');
  await fillFields(phone, { Name: 'Test driver' });
  await phone.pressButton('Create invite code');
  const inviteCode = await phone.getByText(/^\w{5}-\w{5}$/).textContent();
  await pressHeaderBack(phone);
  await pressHeaderBack(phone);
  return inviteCode;
}

/** From Home. */
export async function signOut(phone) {
  await openMenuItem(phone, 'Settings');
  await phone.pressButton('Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** On Sign-in. */
export async function joinFleet(phone, inviteCode) {
  await phone.signIn('driver@fleet.example');
  await phone.pressButton('Join with invite code');
  await fillFields(phone, { 'Invite code': inviteCode, 'Your name': 'Test driver' });
  await phone.pressButton('Join fleet');
}
