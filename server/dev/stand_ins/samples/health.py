from typing import Any

from dev.stand_ins.chat import SAMPLE_NOTICE, register_sample


@register_sample("the nutrition of one meal")
def build_meal(data: dict[str, Any]) -> dict[str, Any]:
    items = [
        {"name": "Sample pasta, 250 g", "kcal": 420, "protein": 15, "carb": 78, "fat": 5},
        {"name": "Sample salad, 1 bowl", "kcal": 130, "protein": 2, "carb": 7, "fat": 11},
    ]
    return {"items": items}


@register_sample("one journal entry")
def build_insight(data: dict[str, Any]) -> dict[str, Any]:
    return {
        "needsHelp": False,
        "insight": f"{SAMPLE_NOTICE} What would you like to keep from today?",
    }
