from rest_framework import serializers

from ai.inputs import build_choice, build_optional_text
from ai.pictures import PictureResult, generate_picture
from ai.tool import Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)
SHAPES = {
    "symbol": "a symbol without lettering",
    "wordmark": "the name as a wordmark",
    "emblem": "a round emblem that holds the name",
}


class LogoMakerInputSerializer(serializers.Serializer):
    brandName = serializers.CharField(max_length=60)
    description = build_optional_text(500)
    style = build_choice("minimal", "playful", "elegant", "bold", "vintage")  # type: ignore[assignment]
    shape = build_choice(*SHAPES)
    color = build_choice("blue", "green", "red", "orange", "purple", "black")


def make_logo(context: ToolContext) -> ToolOutput:
    prompt = PROMPT.format_map(context.input | {"shape": SHAPES[context.input["shape"]]})
    return generate_picture(
        context, title=context.input["brandName"], prompt=prompt, shape="square"
    )


tool = Tool("logo-maker", LogoMakerInputSerializer, PictureResult, make_logo, "IMAGE_PROVIDER")
