import { useCallback, useEffect, useRef, useState } from 'react';
import type { Chime } from './types';

const PITCHES_HZ = [880, 1175];
const NOTE_SECONDS = 0.3;
const LOUDNESS = 0.4;

function sound(audio: AudioContext): void {
  PITCHES_HZ.forEach((frequency, index) => {
    const start = audio.currentTime + index * NOTE_SECONDS;
    const end = start + 2 * NOTE_SECONDS;
    const tone = new OscillatorNode(audio, { frequency });
    const fade = new GainNode(audio);
    fade.gain.setValueAtTime(LOUDNESS, start).exponentialRampToValueAtTime(0.001, end);
    tone.connect(fade).connect(audio.destination);
    tone.start(start);
    tone.stop(end);
  });
}

/** Made with Web Audio, whose state says truly whether the browser would let it be heard. */
export function useChime(): Chime {
  const context = useRef<AudioContext>(undefined);
  const [needsTap, setNeedsTap] = useState(true);

  useEffect(() => {
    const audio = (context.current = new AudioContext());
    const noteState = (): void => setNeedsTap(audio.state !== 'running');
    audio.addEventListener('statechange', noteState);
    noteState();
    return () => {
      audio.removeEventListener('statechange', noteState);
      void audio.close();
    };
  }, []);

  const play = useCallback(async () => {
    const audio = context.current;
    await audio?.resume();
    if (audio) sound(audio);
  }, []);
  return { play, needsTap };
}
