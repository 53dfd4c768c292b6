from io import BytesIO

from PIL import Image, ImageOps

from core.errors import ApiError

MAX_PIXEL_COUNT = 52_000_000
SUPPORTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]


def sanitize_image(content: bytes) -> tuple[bytes, str]:
    """Return `content` upright and without metadata, with its new content type."""
    too_large_error = ApiError(
        413, "image_too_large", f"The image exceeds {MAX_PIXEL_COUNT} pixels."
    )
    try:
        source = Image.open(BytesIO(content), formats=SUPPORTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise too_large_error
        image = ImageOps.exif_transpose(source)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"The image is damaged or not one of {', '.join(SUPPORTED_FORMATS)}."
        raise ApiError(400, "image_unreadable", message) from error

    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.info = {}
    output = BytesIO()
    if source.format in {"PNG", "GIF"} or image.mode == "RGBA":
        image.save(output, "PNG", compress_level=3)
        return output.getvalue(), "image/png"
    image.save(output, "JPEG", quality=90)
    return output.getvalue(), "image/jpeg"
