"""The result of the tools that return one image."""

from io import BytesIO

from PIL import Image

from ai.media import generate_image
from ai.tool import ResultModel, ToolContext, ToolOutput
from files.services import store_file


class PictureResult(ResultModel):
    title: str
    width: int
    height: int


def build_picture_output(
    context: ToolContext, *, title: str, content: bytes, content_type: str
) -> ToolOutput:
    width, height = Image.open(BytesIO(content)).size
    file = store_file(owner=context.user, content=content, content_type=content_type)
    return ToolOutput(title, PictureResult(title=title, width=width, height=height), file)


def generate_picture(context: ToolContext, *, title: str, prompt: str, shape: str) -> ToolOutput:
    content, content_type = generate_image(prompt=prompt, shape=shape, deadline=context.deadline)
    return build_picture_output(context, title=title, content=content, content_type=content_type)
