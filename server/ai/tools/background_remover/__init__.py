from io import BytesIO

from PIL import Image
from rest_framework import serializers

from ai.inputs import FileRequiredSerializer
from ai.media import remove_background
from ai.pictures import PictureResult, build_picture_output
from ai.tool import Tool, ToolContext, ToolOutput


class BackgroundRemoverInputSerializer(FileRequiredSerializer):
    background = serializers.RegexField(r"^(transparent|#[0-9A-Fa-f]{6})$", default="transparent")


def replace_background(context: ToolContext) -> ToolOutput:
    # The upload was turned upright when it was stored, so the result has the photo's orientation.
    cutout = remove_background(photo=context.require_file("image/"), deadline=context.deadline)
    image = Image.open(BytesIO(cutout)).convert("RGBA")
    color = (
        (0, 0, 0, 0)
        if context.input["background"] == "transparent"
        else context.input["background"]
    )
    output = BytesIO()
    # Compositing also erases the removed pixels, which would otherwise remain under zero alpha.
    Image.alpha_composite(Image.new("RGBA", image.size, color), image).save(
        output, "PNG", compress_level=3
    )
    return build_picture_output(
        context, title="", content=output.getvalue(), content_type="image/png"
    )


tool = Tool(
    "background-remover",
    BackgroundRemoverInputSerializer,
    PictureResult,
    replace_background,
    "BACKGROUND_PROVIDER",
)
