from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from instep_server.photos.errors import PhotoTooLargeError, UnsupportedPhotoError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
MAX_OUTPUT_SIDE_PX = 512
JPEG_QUALITY = 88


def normalize_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG within MAX_OUTPUT_SIDE_PX, without metadata."""
    if len(content) > MAX_FILE_BYTES:
        raise PhotoTooLargeError(
            f"file must be at most {MAX_FILE_BYTES} bytes, received {len(content)}"
        )
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"file must have at most {MAX_PIXEL_COUNT} pixels") from error
    # Pillow has no common exception type for corrupt input.
    except Exception as error:
        raise UnsupportedPhotoError("file must be a complete JPEG or PNG image") from error
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    """Return the resized, upright RGB pixels of `content`."""
    with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        output_size = compute_output_size(source.width, source.height)
        # Decodes a JPEG at a reduced scale.
        source.draft(None, output_size)
        pixels = convert_to_rgba(source).resize(output_size, Image.Resampling.LANCZOS)
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
    # A new image inherits no metadata, and gives transparent pixels a background.
    image = Image.new("RGB", output_size, "white")
    image.paste(pixels, mask=pixels)
    # Transposing `source` would re-encode all its EXIF tags, and fail on a malformed one.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def compute_output_size(width_px: int, height_px: int) -> tuple[int, int]:
    scale = min(1, MAX_OUTPUT_SIDE_PX / max(width_px, height_px))
    return max(1, round(width_px * scale)), max(1, round(height_px * scale))


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit greyscale to 255 instead of scaling it.
        image = image.point(lambda value: value / 257)
    return image.convert("RGBA")
