import { z } from 'zod';

export const MUSIC_GESTURES = ['musicNext', 'musicPrevious', 'musicPlay'] as const;

/** The index is the number of presses minus 1. */
export const PRESS_GESTURES = ['singlePress', 'doublePress', 'triplePress'] as const;

export const GESTURES = [...MUSIC_GESTURES, ...PRESS_GESTURES] as const;

export const gestureSchema = z.enum(GESTURES);

export type Gesture = z.infer<typeof gestureSchema>;
