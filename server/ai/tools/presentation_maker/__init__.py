from pydantic import Field
from rest_framework import serializers

from ai.inputs import build_choice, build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt
from ai.tools.presentation_maker.deck import PPTX_CONTENT_TYPE, Slide, SlideTheme, render_deck
from files.services import store_file

PROMPT = read_prompt(__file__)
THEMES = {
    "midnight": SlideTheme(background="#151A30", title="#8FB8FF", text="#FFFFFF"),
    "paper": SlideTheme(background="#FFFFFF", title="#0052B0", text="#22222A"),
    "forest": SlideTheme(background="#12352A", title="#9BE3B5", text="#FFFFFF"),
    "sand": SlideTheme(background="#FBF1E0", title="#9A3F0C", text="#3A2A1C"),
}


class PresentationMakerInputSerializer(serializers.Serializer):
    topic = serializers.CharField(max_length=2000)
    audience = build_optional_text(200)
    slideCount = serializers.IntegerField(min_value=3, max_value=15, default=8)
    theme = build_choice(*THEMES)


class SlideDeck(ResultModel):
    slides: list[Slide] = Field(min_length=2, max_length=20)


class PresentationMakerResult(SlideDeck):
    theme: SlideTheme


def make_presentation(context: ToolContext) -> ToolOutput:
    slides = context.generate_object(PROMPT, context.read_input_with_document(), SlideDeck).slides
    theme = THEMES[context.input["theme"]]
    file = store_file(
        owner=context.user, content=render_deck(slides, theme), content_type=PPTX_CONTENT_TYPE
    )
    return ToolOutput(slides[0].title, PresentationMakerResult(slides=slides, theme=theme), file)


tool = Tool(
    "presentation-maker",
    PresentationMakerInputSerializer,
    PresentationMakerResult,
    make_presentation,
)
