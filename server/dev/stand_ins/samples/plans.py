"""Sample output of the tools that return a plan or a score."""

from typing import Any

from dev.stand_ins.chat import SAMPLE_NOTICE, register_sample


@register_sample("diversified asset allocation")
def build_advice(data: dict[str, Any]) -> dict[str, Any]:
    stock_percent = {"low": 30, "medium": 60, "high": 80}[data["risk"]]
    allocation = [
        {"assetClass": "stocks", "percent": stock_percent, "reason": "Growth over the long run."},
        {"assetClass": "bonds", "percent": 90 - stock_percent, "reason": "Softens a fall."},
        {"assetClass": "cash", "percent": 10, "reason": "There when you need it."},
    ]
    return {
        "summary": SAMPLE_NOTICE,
        "allocation": allocation,
        "nextSteps": ["Keep an emergency fund first."],
    }


@register_sample("You plan a trip")
def build_itinerary(data: dict[str, Any]) -> dict[str, Any]:
    activities = [
        {
            "time": "09:30",
            "title": "Old town walk",
            "description": SAMPLE_NOTICE,
            "costPerPerson": 0,
        },
        {
            "time": "13:00",
            "title": "Market lunch",
            "description": "Share a few plates.",
            "costPerPerson": 18,
        },
        {
            "time": "16:00",
            "title": "City museum",
            "description": "Book ahead.",
            "costPerPerson": 12,
        },
    ]
    return {
        "title": f"{data['dayCount']} days in {data['destination']}",
        "days": [{"title": "Streets and markets", "activities": activities}] * data["dayCount"],
        "lodgingPerNight": 110,
        "packingList": ["Passport", "Walking shoes", "Rain jacket", "Charger"],
    }


@register_sample("You plan one week")
def build_workout_plan(data: dict[str, Any]) -> dict[str, Any]:
    exercises = [
        {"name": name, "setCount": 3, "repetitions": repetitions, "restSec": 60, "tip": tip}
        for name, repetitions, tip in [
            ("Squat", "10", "Keep your heels down."),
            ("Push-up", "8", SAMPLE_NOTICE),
            ("Plank", "30 s", "Keep a straight line."),
        ]
    ]
    return {
        "title": "Sample week",
        "days": [{"focus": "Full body", "exercises": exercises}] * data["daysPerWeek"],
    }


@register_sample("You compose eight bars")
def build_score(data: dict[str, Any]) -> dict[str, Any]:
    chords = [[48, 52, 55], [55, 59, 62], [57, 60, 64], [53, 57, 60]]
    bars = [
        {
            "chord": chord,
            "melody": [
                {"pitch": chord[i] + 12, "beats": b} for i, b in [(2, 1.5), (1, 0.5), (0, 2)]
            ],
        }
        for chord in chords
    ]
    return {"title": "Sample output", "bars": bars}
