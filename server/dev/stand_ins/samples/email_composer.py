from typing import Any

from dev.stand_ins.chat import register_sample

GREETING_BY_TONE = {
    "friendly": "Hi",
    "formal": "Good morning",
    "direct": "Hello",
    "apologetic": "Hello",
}


@register_sample("You write one email")
def build_email(data: dict[str, Any]) -> str:
    subject = " ".join(data["instructions"].split()[:6]).rstrip(".,")
    return (
        f"Subject: {subject}\n\n{GREETING_BY_TONE[data['tone']]},\n\n"
        f"I'm writing about the following: {data['instructions']}\n\n"
        "Could you let me know by the end of the week? Thank you for your help.\n\n"
        "Kind regards,\n[Your name]\n\n(Sample output from the development stand-in.)"
    )
