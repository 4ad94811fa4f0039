import type { Route } from '@spanwise/core';
import { fromByteArray } from 'base64-js';
import { createPromptScript } from '../../features/navigate/speech/promptScript';
import { synthesizeWarningTone } from '../../features/navigate/speech/warningTone';
import type { FileStore } from '../../shared/services/storage';
import type { Settings } from '../settingsStore';
import type { AudioPaths } from './downloadsState';

/** Writes the prompt script and the warning tone, and resolves to their size in bytes. */
export async function writeRouteAudio(
  files: FileStore,
  { scriptPath, tonePath }: AudioPaths,
  route: Route,
  { units, voiceLanguage }: Settings,
): Promise<number> {
  const script = JSON.stringify(createPromptScript(route, { language: voiceLanguage, units }));
  const tone = synthesizeWarningTone();
  await files.writeFile(scriptPath, script, 'utf8');
  await files.writeFile(tonePath, fromByteArray(tone), 'base64');
  return script.length + tone.length;
}
