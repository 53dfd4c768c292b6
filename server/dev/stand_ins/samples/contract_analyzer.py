import re
from typing import Any

from dev.stand_ins.chat import register_sample

RULES = [
    ("renew", "Automatic renewal", "high", "Miss the notice date and you owe another term."),
    ("repair", "Repairs", "medium", "Ask for a yearly cap on what you pay."),
    ("deposit", "Deposit", "low", "Ask when and how it is returned."),
    ("", "Opening terms", "low", "Check that the names and dates are right."),
]


@register_sample("You review the contract")
def build_review(data: dict[str, Any]) -> dict[str, Any]:
    sentences = re.split(r"(?<=\.)\s+", data["document"].strip())
    clauses = [
        {"title": title, "risk": risk, "quote": quote[:300], "explanation": explanation}
        for keyword, title, risk, explanation in RULES
        if (quote := next((s for s in sentences if keyword in s.lower()), None))
    ]
    summary = "Sample output from the development stand-in, which picks clauses by keyword."
    return {"title": "Sample review", "summary": summary, "clauses": clauses}
