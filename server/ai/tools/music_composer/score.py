"""The model's score, and its arrangement into timed notes."""

from dataclasses import dataclass
from itertools import cycle, islice
from typing import Annotated

from pydantic import Field

from ai.tool import ResultModel

BEATS_PER_BAR = 4
Pitch = Annotated[int, Field(ge=36, le=96)]


class MelodyNote(ResultModel):
    pitch: Pitch | None
    beats: float = Field(ge=0.25, le=BEATS_PER_BAR)


class ScoreBar(ResultModel):
    chord: list[Pitch] = Field(min_length=1, max_length=5)
    melody: list[MelodyNote] = Field(min_length=1, max_length=16)


class Score(ResultModel):
    title: str = Field(min_length=1, max_length=100)
    bars: list[ScoreBar] = Field(min_length=1, max_length=32)


@dataclass(frozen=True)
class TimedNote:
    pitch: int
    start_beat: float
    beats: float
    velocity: int


def arrange_bar(bar: ScoreBar, start_beat: int) -> list[TimedNote]:
    """Play the melody, cut off at the bar line, over a bass note and a broken chord."""
    notes = [TimedNote(min(bar.chord) - 12, start_beat, BEATS_PER_BAR, 70)]
    for index, pitch in enumerate(islice(cycle(sorted(bar.chord)), 2 * BEATS_PER_BAR)):
        notes.append(TimedNote(pitch, start_beat + index / 2, 0.5, 42))
    offset = 0.0
    for note in bar.melody:
        if note.pitch and offset < BEATS_PER_BAR:
            notes.append(
                TimedNote(
                    note.pitch, start_beat + offset, min(note.beats, BEATS_PER_BAR - offset), 96
                )
            )
        offset += note.beats
    return notes


def arrange_score(score: Score, bar_count: int) -> list[TimedNote]:
    """Repeat the score, and end on its first chord."""
    bars = islice(cycle(score.bars), bar_count - 1)
    notes = [
        note for index, bar in enumerate(bars) for note in arrange_bar(bar, index * BEATS_PER_BAR)
    ]
    last_beat = (bar_count - 1) * BEATS_PER_BAR
    return notes + [TimedNote(pitch, last_beat, BEATS_PER_BAR, 70) for pitch in score.bars[0].chord]
