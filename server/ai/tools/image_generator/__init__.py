from rest_framework import serializers

from ai.inputs import build_choice
from ai.media import IMAGE_SIZES
from ai.pictures import PictureResult, generate_picture
from ai.tool import Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)
STYLES = {
    "photo": "a realistic photograph in natural light",
    "illustration": "a flat digital illustration with clean shapes",
    "watercolor": "a loose watercolor painting on textured paper",
    "render": "a soft 3D render with studio lighting",
    "sketch": "a pencil sketch",
}


class ImageGeneratorInputSerializer(serializers.Serializer):
    prompt = serializers.CharField(max_length=1000)
    style = build_choice(*STYLES)  # type: ignore[assignment]
    shape = build_choice(*IMAGE_SIZES)


def generate_illustration(context: ToolContext) -> ToolOutput:
    prompt = PROMPT.format(prompt=context.input["prompt"], style=STYLES[context.input["style"]])
    return generate_picture(
        context, title=context.input["prompt"], prompt=prompt, shape=context.input["shape"]
    )


tool = Tool(
    "image-generator",
    ImageGeneratorInputSerializer,
    PictureResult,
    generate_illustration,
    "IMAGE_PROVIDER",
)
