from io import BytesIO

from PIL import Image, ImageOps

from instep_server.photos.errors import PhotoTooLargeError, UnsupportedPhotoError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
OUTPUT_SIZE_PX = (512, 512)
JPEG_QUALITY = 88


def normalize_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG that fits OUTPUT_SIZE_PX and has no metadata."""
    if len(content) > MAX_FILE_BYTES:
        raise PhotoTooLargeError(
            f"file must be at most {MAX_FILE_BYTES} bytes, received {len(content)}"
        )
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"file must have at most {MAX_PIXEL_COUNT} pixels") from error
    # Pillow reports a corrupt file with any of these, depending on the damaged segment.
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedPhotoError("file must be a complete JPEG or PNG image") from error
    image.thumbnail(OUTPUT_SIZE_PX, Image.Resampling.LANCZOS)
    # A new image inherits no metadata, and gives transparent pixels a background.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGBA pixels of `content`. Its size is checked before decoding."""
    with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # Decodes a JPEG at a reduced scale.
        image.draft(None, OUTPUT_SIZE_PX)
        upright_image = ImageOps.exif_transpose(image)
    if upright_image.mode == "I;16":
        # `convert` clips 16-bit greyscale to 255 instead of scaling it.
        upright_image = upright_image.point(lambda value: value / 257)
    return upright_image.convert("RGBA")
