export const TOUCH_TARGET = 48;
export const DRIVING_TOUCH_TARGET = 56;

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'textbox'];

function measureControls(elements) {
  return elements.map(element => ({
    name: element.getAttribute('aria-label') ?? element.textContent,
    width: element.offsetWidth,
    height: element.offsetHeight,
  }));
}

/** Omits the header's back button and the map's own controls, which a phone draws natively. */
export async function listControls(phone) {
  const appControls = phone.page.locator(':not(.maplibregl-map *, [aria-label$=" back"])');
  const controls = [];
  for (const role of CONTROL_ROLES) {
    controls.push(...(await phone.getByRole(role).and(appControls).evaluateAll(measureControls)));
  }
  return controls;
}

/** An icon's glyph is text too, so a name must contain a letter or a digit. */
export function isAccessible({ name, width, height }, minSize) {
  return /[\p{L}\p{N}]/u.test(name) && width >= minSize && height >= minSize;
}
