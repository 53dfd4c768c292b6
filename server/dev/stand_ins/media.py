"""The image, background-removal and transcription endpoints, with sample output."""

import base64
import random
from email import message_from_bytes, policy
from io import BytesIO
from typing import cast

from PIL import Image, ImageDraw, ImageOps

from dev.stand_ins.routing import Reply, StandInRequest, build_json_reply, register_route

PALETTES = [("#FFB25B", "#5B2A86"), ("#9BE3F0", "#14407A"), ("#F8E27A", "#1E7A55")]


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()


def draw_sample_image(prompt: str, width: int, height: int) -> Image.Image:
    light, dark = random.Random(prompt).choice(PALETTES)
    is_logo = "logo for a brand" in prompt
    gradient = ImageOps.colorize(Image.linear_gradient("L").resize((width, height)), dark, light)
    image = Image.new("RGBA", gradient.size) if is_logo else gradient
    draw = ImageDraw.Draw(image)
    draw.circle((width / 2, height * 0.48), width * 0.26, fill=light if is_logo else "#FFF4DC")
    if is_logo:
        draw.regular_polygon((width / 2, height * 0.48, width * 0.19), 3, fill=dark)
    else:
        ridge = [(0, 0.8), (0.3, 0.55), (0.55, 0.75), (0.75, 0.62), (1, 0.82), (1, 1), (0, 1)]
        draw.polygon([(x * width, y * height) for x, y in ridge], fill=dark)
    draw.text((width / 2, height * 0.92), "Sample output", "#A8A8AE", anchor="mm", font_size=44)
    return image


def read_uploaded_file(request: StandInRequest) -> bytes:
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    parts = message_from_bytes(header + request.body, policy=policy.default).iter_parts()
    return cast(bytes, next(part for part in parts if part.get_filename()).get_payload(decode=True))


@register_route("POST", "/v1/images/generations")
def create_image(request: StandInRequest) -> Reply:
    body = request.parse_json()
    width, height = map(int, body["size"].split("x"))
    content = encode_png(draw_sample_image(body["prompt"], width, height))
    return build_json_reply({"data": [{"b64_json": base64.b64encode(content).decode()}]})


@register_route("POST", "/api/remove")
def remove_background(request: StandInRequest) -> Reply:
    """Keeps an ellipse in the middle."""
    image = Image.open(BytesIO(read_uploaded_file(request))).convert("RGB")
    mask = Image.new("L", image.size)
    draw = ImageDraw.Draw(mask)
    draw.ellipse(
        (image.width * 0.2, image.height * 0.15, image.width * 0.8, image.height * 0.85), 255
    )
    draw.text(
        (image.width / 2, image.height * 0.93),
        "Sample output",
        255,
        anchor="mm",
        font_size=max(1, image.width // 20),
    )
    image.putalpha(mask)
    return Reply([encode_png(image)], content_type="image/png")


@register_route("POST", "/v1/audio/transcriptions")
def create_transcription(request: StandInRequest) -> Reply:
    size = len(read_uploaded_file(request))
    return build_json_reply({"text": f"Sample output for a recording. It has {size} bytes."})
