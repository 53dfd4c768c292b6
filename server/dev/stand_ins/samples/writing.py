"""Sample output of the tools that return prose."""

import re
from typing import Any

from dev.stand_ins.chat import SAMPLE_NOTICE, register_sample


@register_sample("You translate")
def build_translation(data: dict[str, Any]) -> dict[str, Any]:
    notices = {"ar": "هذا نص تجريبي.", "de": "Beispielausgabe.", "es": "Texto de ejemplo."}
    notice = notices.get(data["targetLanguage"], SAMPLE_NOTICE)
    return {"detectedLanguage": "en", "translation": f"{notice}\n{data['text']}"}


@register_sample("You summarize")
def build_summary(data: dict[str, Any]) -> dict[str, Any]:
    sentences = re.split(r"(?<=[.!?])\s+", data["document"].strip())
    return {"title": "Sample summary", "summary": SAMPLE_NOTICE, "keyPoints": sentences[:5]}


@register_sample("social media captions")
def build_captions(data: dict[str, Any]) -> dict[str, Any]:
    openings = ["Today, in one picture:", "Worth the early alarm.", "Would you try it?"]
    hashtags = ["sample", "output"]
    return {
        "captions": [{"text": f"{o} {data['topic'][:150]}", "hashtags": hashtags} for o in openings]
    }


@register_sample("You write a résumé")
def build_resume(data: dict[str, Any]) -> dict[str, Any]:
    role, *bullets = data["profile"]["experience"].splitlines()
    skills = data["profile"]["skills"].split(",")
    sections = [
        {"heading": "Experience", "entries": [{"title": role, "detail": "", "bullets": bullets}]},
        {"heading": "Skills", "entries": [{"title": "", "detail": "", "bullets": skills}]},
    ]
    return {"headline": role.split(",")[0], "summary": SAMPLE_NOTICE, "sections": sections}


@register_sample("You write a cover letter")
def build_cover_letter(data: dict[str, Any]) -> dict[str, Any]:
    return {
        "subject": f"Application: {data['jobPosting'].splitlines()[0][:60]}",
        "greeting": "Dear hiring team,",
        "paragraphs": [SAMPLE_NOTICE, " ".join(data["profile"]["experience"].split())],
        "closing": "Kind regards,",
    }


@register_sample("You explain an income tax")
def build_tax_explanation(data: dict[str, Any]) -> str:
    return (
        f"Each rate applies only to the part of your income inside its bracket.\n\n{SAMPLE_NOTICE}"
    )


@register_sample("the script of a video")
def build_video_script(data: dict[str, Any]) -> dict[str, Any]:
    hook = "You have been doing this the hard way."
    scenes = [
        {"durationSec": 5, "shot": "Close-up, straight to camera", "voiceOver": hook},
        {"durationSec": 20, "shot": "Hands at work, from above", "voiceOver": SAMPLE_NOTICE},
        {"durationSec": 8, "shot": "The finished result", "voiceOver": "Try it and tell me."},
    ]
    return {"title": data["topic"][:60], "hook": hook, "scenes": scenes}


@register_sample("You write a presentation")
def build_presentation(data: dict[str, Any]) -> dict[str, Any]:
    bullets = ["What we saw this quarter", "Why it matters now", "What we do next"]
    slides = [
        {"title": f"Point {number}", "bullets": bullets, "notes": SAMPLE_NOTICE}
        for number in range(1, data["slideCount"])
    ]
    title_slide = {
        "title": data["topic"][:60],
        "bullets": [SAMPLE_NOTICE],
        "notes": "Welcome everyone.",
    }
    return {"slides": [title_slide, *slides]}
