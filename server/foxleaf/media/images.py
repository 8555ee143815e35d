"""Re-encoding of uploaded images."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from foxleaf.errors import ApiError

MAX_PIXEL_COUNT = 20_000_000
JPEG_QUALITY = 90
# Encodes faster than the default level 6, for a file about a tenth larger.
PNG_COMPRESSION_LEVEL = 3
ACCEPTED_FORMATS = ("PNG", "JPEG")


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str
    width: int
    height: int


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "image_too_large", f"An image can have {MAX_PIXEL_COUNT:,} pixels.")


def decode_image(content: bytes) -> Image.Image:
    try:
        # Image.open reads only the header, so the size is checked before any pixel is decoded.
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_image", "The file is not a valid PNG or JPEG.") from error
    return image


def reencode_image(content: bytes) -> EncodedImage:
    """Return the upright pixels of `content` in the same format, without any metadata."""
    source = decode_image(content)
    mode = "RGBA" if source.has_transparency_data else "RGB"
    # convert() copies every pixel even when the mode is unchanged.
    image = source if source.mode == mode else source.convert(mode)
    image.info.clear()
    output = BytesIO()
    if source.format == "PNG":
        image.save(output, "PNG", compress_level=PNG_COMPRESSION_LEVEL)
        return EncodedImage(output.getvalue(), "png", *image.size)
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), "jpg", *image.size)
