import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useCallback } from 'react';
import chime from '@/assets/chime.wav';
import type { Chime } from './types';

export function useChime(): Chime {
  const player = useAudioPlayer(chime);
  const play = useCallback(async () => {
    // Someone who opens desk mode wants to hear it, and a tablet at the desk may also be playing music.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    await player.seekTo(0);
    player.play();
  }, [player]);
  return { play, needsTap: false };
}
