// The script holds the text of a route's scheduled prompts. It is stored with a downloaded route.
import type { Route, UnitSystem } from '@spanwise/core';
import { z } from 'zod';
import type { Announcement } from '../guidance/announcement';
import { IMMINENT_DISTANCE_M, listInstructions, PROMPT_BANDS } from '../guidance/prompts';
import {
  getWarningKey,
  hasCondition,
  REMINDER_DISTANCE_M,
  WARNING_DISTANCE_M,
} from '../guidance/warnings';
import { formatAnnouncement, type VoiceSettings } from './formatAnnouncement';
import { toSpokenDistance } from './spokenUnits';

export const promptScriptSchema = z.object({
  formatVersion: z.literal(1),
  language: z.string(),
  units: z.string(),
  textByKey: z.record(z.string(), z.string()),
});
export type PromptScript = z.infer<typeof promptScriptSchema>;

type ScheduledAnnouncement = Extract<Announcement, { type: 'maneuver' | 'warning' }>;

function getPromptKey(announcement: ScheduledAnnouncement, units: UnitSystem): string {
  const subject =
    announcement.type === 'maneuver'
      ? announcement.instruction.index
      : getWarningKey(announcement.warning);
  const { amount, unit } = toSpokenDistance(announcement.distanceM, units);
  const distance = announcement.distanceM <= IMMINENT_DISTANCE_M ? 'imminent' : `${amount}${unit}`;
  return `${announcement.type}:${subject}:${distance}`;
}

function listScheduledAnnouncements(route: Route): ScheduledAnnouncement[] {
  const announcements: ScheduledAnnouncement[] = [];
  for (const instruction of listInstructions(route)) {
    for (const { maxDistanceM } of PROMPT_BANDS) {
      announcements.push({ type: 'maneuver', instruction, distanceM: maxDistanceM });
    }
  }
  for (const warning of route.warnings) {
    announcements.push({ type: 'warning', warning, distanceM: WARNING_DISTANCE_M });
    if (hasCondition(warning)) {
      announcements.push({ type: 'warning', warning, distanceM: REMINDER_DISTANCE_M });
    }
  }
  return announcements;
}

export function createPromptScript(route: Route, voice: VoiceSettings): PromptScript {
  const textByKey: Record<string, string> = {};
  for (const announcement of listScheduledAnnouncements(route)) {
    textByKey[getPromptKey(announcement, voice.units)] = formatAnnouncement(announcement, voice);
  }
  return { formatVersion: 1, language: voice.language, units: voice.units, textByKey };
}

/** Returns null for an unscheduled prompt, and when `script` is for other voice settings. */
export function findScriptText(
  script: PromptScript | null,
  announcement: Announcement,
  voice: VoiceSettings,
): string | null {
  const isScheduled = announcement.type === 'maneuver' || announcement.type === 'warning';
  if (!isScheduled || script?.language !== voice.language || script.units !== voice.units) {
    return null;
  }
  return script.textByKey[getPromptKey(announcement, voice.units)] ?? null;
}
