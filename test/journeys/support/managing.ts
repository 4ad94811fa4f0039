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
