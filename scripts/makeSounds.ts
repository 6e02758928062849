import {WaveFile} from 'wavefile';
import {CLIPS, type Clip} from '../src/types/services';
import {times, total} from '../src/utils/lists';
import {ANDROID_RES, writeFile} from './writeFile';

const RATE = 22_050;
const RING_SEC = 0.32;

interface Tune {
  /** Semitones above middle C. */
  notes: number[];
  gapSec: number;
  volume: number;
}

const TUNES: Record<Clip, Tune> = {
  right: {notes: [16, 21], gapSec: 0.07, volume: 0.3},
  // Low and soft: a miss is not a punishment.
  wrong: {notes: [2, -1], gapSec: 0.11, volume: 0.22},
  star: {notes: [28], gapSec: 0, volume: 0.22},
  pass: {notes: [12, 16, 19, 24], gapSec: 0.075, volume: 0.3},
  milestone: {notes: [7, 12, 16, 19, 16, 24], gapSec: 0.09, volume: 0.3},
};

/** A struck wooden bar: a pure tone, and a brighter one that dies at once. */
function strike(note: number, age: number): number {
  if (age < 0 || age > RING_SEC) {
    return 0;
  }
  const phase = 2 * Math.PI * 261.63 * 2 ** (note / 12) * age;
  const loudness = Math.min(1, age / 0.004) * (1 - age / RING_SEC) ** 3;
  return (
    loudness *
    (Math.sin(phase) + 0.3 * Math.exp(-40 * age) * Math.sin(4 * phase))
  );
}

for (const clip of CLIPS) {
  const {notes, gapSec, volume} = TUNES[clip];
  const seconds = (notes.length - 1) * gapSec + RING_SEC;
  const samples = times(Math.ceil(seconds * RATE), sample => {
    const level = total(
      notes.map((note, i) => strike(note, sample / RATE - i * gapSec)),
    );
    return Math.round(level * volume * 2 ** 15);
  });
  const wave = new WaveFile();
  wave.fromScratch(1, RATE, '16', samples);
  for (const folder of ['assets/sounds', `${ANDROID_RES}/raw`]) {
    writeFile(`${folder}/${clip}.wav`, wave.toBuffer());
  }
}
