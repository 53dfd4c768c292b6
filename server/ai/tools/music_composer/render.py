"""Renders timed notes as audio and as MIDI."""

from io import BytesIO

import mido
import numpy as np
import soundfile

from ai.tools.music_composer.score import TimedNote

SAMPLE_RATE = 32_000
HARMONIC_GAINS = [1, 0.45, 0.2, 0.1]
ATTACK_SECONDS = 0.008
RELEASE_SECONDS = 0.25


def synthesize_note(note: TimedNote, seconds_per_beat: float) -> np.ndarray:
    """A plucked tone, whose higher harmonics decay sooner."""
    duration = note.beats * seconds_per_beat + RELEASE_SECONDS
    times = np.arange(int(duration * SAMPLE_RATE), dtype=np.float32) / SAMPLE_RATE
    frequency = 440 * 2 ** ((note.pitch - 69) / 12)
    wave = sum(
        gain * np.sin(2 * np.pi * frequency * number * times) * np.exp(-1.4 * number * times)
        for number, gain in enumerate(HARMONIC_GAINS, start=1)
    )
    envelope = np.minimum(
        1, np.minimum(times / ATTACK_SECONDS, (duration - times) / RELEASE_SECONDS)
    )
    return wave * envelope * note.velocity


def synthesize_notes(notes: list[TimedNote], tempo_bpm: int) -> np.ndarray:
    seconds_per_beat = 60 / tempo_bpm
    duration = (
        max(note.start_beat + note.beats for note in notes) * seconds_per_beat + RELEASE_SECONDS
    )
    samples = np.zeros(int(duration * SAMPLE_RATE) + 2, dtype=np.float32)
    for note in notes:
        wave = synthesize_note(note, seconds_per_beat)
        start = int(note.start_beat * seconds_per_beat * SAMPLE_RATE)
        samples[start : start + len(wave)] += wave
    return samples * (0.9 / np.abs(samples).max())


def encode_mp3(samples: np.ndarray) -> bytes:
    output = BytesIO()
    soundfile.write(output, samples, SAMPLE_RATE, format="MP3")
    return output.getvalue()


def compute_peaks(samples: np.ndarray, count: int) -> list[int]:
    """Return the peak of each of `count` equal parts, from 0 to 100."""
    return [round(float(np.abs(part).max()) * 100) for part in np.array_split(samples, count)]


def encode_midi(notes: list[TimedNote], tempo_bpm: int) -> bytes:
    midi = mido.MidiFile()
    track = midi.add_track()
    track.append(mido.MetaMessage("set_tempo", tempo=mido.bpm2tempo(tempo_bpm)))
    # A velocity of 0 ends a note, and sorts before a note that starts on the same tick.
    events = sorted(
        (round(beat * midi.ticks_per_beat), velocity, note.pitch)
        for note in notes
        for beat, velocity in [(note.start_beat, note.velocity), (note.start_beat + note.beats, 0)]
    )
    previous_tick = 0
    for tick, velocity, pitch in events:
        track.append(
            mido.Message("note_on", note=pitch, velocity=velocity, time=tick - previous_tick)
        )
        previous_tick = tick
    output = BytesIO()
    midi.save(file=output)
    return output.getvalue()
