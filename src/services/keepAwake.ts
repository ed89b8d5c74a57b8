import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while any tag is held. */
export type KeepAwakeTag = 'scoreboard' | 'workout';

export interface KeepAwake {
  acquire(tag: KeepAwakeTag): void;
  release(tag: KeepAwakeTag): void;
}

// Both calls reject when Android has no current activity; the screen then follows its own timeout.
export const deviceKeepAwake: KeepAwake = {
  acquire: (tag) => void activateKeepAwakeAsync(tag).catch(() => {}),
  release: (tag) => void deactivateKeepAwake(tag).catch(() => {}),
};
