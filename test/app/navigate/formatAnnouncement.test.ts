import { describe, expect, it } from 'vitest';
import { listAcceptances } from '../../../src/features/navigate/guidance/acceptances';
import { listInstructions } from '../../../src/features/navigate/guidance/prompts';
import { formatAnnouncement } from '../../../src/features/navigate/speech/formatAnnouncement';
import {
  createPromptScript,
  findScriptText,
} from '../../../src/features/navigate/speech/promptScript';
import { speech as english } from '../../../src/i18n/en/speech';
import { speech as spanish } from '../../../src/i18n/es/speech';
import { createCondition, createManeuver, createRoute, createStructure } from './support/routes';

const NZ_VOICE = { language: 'en-NZ', units: 'metric' };

function createPrompt(distanceM, ...turns) {
  return { type: 'maneuver', instruction: listInstructions(createRoute({ turns }))[0], distanceM };
}

function createWarning(overrides) {
  const [warning] = createRoute({ structures: [createStructure(2000, overrides)] }).warnings;
  return { type: 'warning', warning, distanceM: 790 };
}

function listKeys(resource) {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? key : listKeys(value).map(childKey => `${key}.${childKey}`),
  );
}

describe('a spoken maneuver', () => {
  it.each([
    ['en-NZ', 'metric', 985, 'In 1 kilometre, turn left onto Quarry Road.'],
    ['en-AU', 'metric', 285, 'In 300 metres, turn left onto Quarry Road.'],
    ['en-NZ', 'metric', 135, 'In 140 metres, turn left onto Quarry Road.'],
    ['en-NZ', 'metric', 45, 'Turn left onto Quarry Road.'],
    ['en-US', 'metric', 300, 'In 300 meters, turn left onto Quarry Road.'],
    ['en-US', 'imperial', 1000, 'In 0.6 miles, turn left onto Quarry Road.'],
    ['en-US', 'imperial', 300, 'In 1,000 feet, turn left onto Quarry Road.'],
    ['es', 'metric', 1000, 'En un kilómetro, gire a la izquierda hacia Quarry Road.'],
    ['es', 'imperial', 300, 'En 1000 pies, gire a la izquierda hacia Quarry Road.'],
  ])('in %s and %s units at %i m', (language, units, distanceM, expected) => {
    expect(
      formatAnnouncement(createPrompt(distanceM, createManeuver(2000)), { language, units }),
    ).toBe(expected);
  });

  it.each([
    [
      { type: 'roundabout', exitNumber: 3 },
      'At the roundabout, take the third exit onto Quarry Road.',
    ],
    [{ type: 'roundabout', exitNumber: 7, roadName: null }, 'At the roundabout, take exit 7.'],
    [
      { type: 'fork', direction: 'slight_right', roadName: null, roadNumber: 'SH 1' },
      'Keep right onto SH 1.',
    ],
    [{ type: 'off_ramp', toward: 'Port' }, 'Take the exit on the left towards Port.'],
    [{ type: 'via', direction: 'straight' }, 'Your via point is just ahead.'],
    [{ type: 'via', direction: 'u_turn' }, 'Turn around at your via point.'],
  ])('of %o', (overrides, expected) => {
    expect(formatAnnouncement(createPrompt(40, createManeuver(2000, overrides)), NZ_VOICE)).toBe(
      expected,
    );
  });

  it('includes a maneuver that follows closely', () => {
    const prompt = createPrompt(
      40,
      createManeuver(2000),
      createManeuver(2080, { direction: 'right' }),
    );
    expect(formatAnnouncement(prompt, NZ_VOICE)).toBe(
      'Turn left onto Quarry Road, then turn right.',
    );
  });
});

describe('a spoken warning', () => {
  it('has the name and every term of the condition', () => {
    const warning = createWarning({
      condition: createCondition({ pilotRequired: true, note: 'No braking' }),
    });
    expect(formatAnnouncement(warning, NZ_VOICE)).toBe(
      'Caution. Mill Bridge in 800 metres. Slow to 10 kilometres an hour. Keep to the centre. Pilot required. No braking.',
    );
  });

  it.each([
    ['en-US', 'imperial', 'Caution. Mill Bridge in half a mile. Low clearance, 15 feet 3 inches.'],
    ['es', 'metric', 'Precaución. Mill Bridge a 800 metros. Altura limitada, 4,65 metros.'],
  ])('gives a clearance in %s and %s units', (language, units, expected) => {
    expect(formatAnnouncement(createWarning({ maxHeightM: 4.65 }), { language, units })).toBe(
      expected,
    );
  });

  it('does not interpret markup in a name', () => {
    const name = 'A & B {{distance}} $t(ferry)';
    expect(formatAnnouncement(createWarning({ name, riskLevel: 'high' }), NZ_VOICE)).toContain(
      name,
    );
  });

  it('lists what a new route needs the driver to accept', () => {
    const structures = [createStructure(2000, { unknowns: [{ type: 'unknown_clearance' }] })];
    const acceptances = listAcceptances(createRoute({ structures }), 0);
    expect(formatAnnouncement({ type: 'acceptances', acceptances }, NZ_VOICE)).toContain(
      'Mill Bridge. Clearance unknown.',
    );
  });
});

describe('the Spanish voice', () => {
  it('has every English phrase', () => {
    expect(listKeys(spanish)).toEqual(listKeys(english));
  });
});

describe('the prompt script', () => {
  const route = createRoute({
    turns: [createManeuver(2000)],
    structures: [createStructure(3000, { riskLevel: 'high' })],
  });
  const script = createPromptScript(route, NZ_VOICE);
  const prompt = createPrompt(290, createManeuver(2000));

  it('has every scheduled prompt', () => {
    expect(Object.values(script.textByKey)).toEqual([
      'In 1 kilometre, turn left onto Quarry Road.',
      'In 300 metres, turn left onto Quarry Road.',
      'Turn left onto Quarry Road.',
      'In 1 kilometre, you will reach your destination.',
      'In 300 metres, you will reach your destination.',
      'Your destination is just ahead.',
      'Caution. Mill Bridge in 800 metres. High-risk structure.',
    ]);
  });

  it('provides the text of a prompt', () => {
    expect(findScriptText(script, prompt, NZ_VOICE)).toBe(
      'In 300 metres, turn left onto Quarry Road.',
    );
  });

  it('is not used after the language changes', () => {
    expect(findScriptText(script, prompt, { ...NZ_VOICE, language: 'es' })).toBeNull();
  });
});
