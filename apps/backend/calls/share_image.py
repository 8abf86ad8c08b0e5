"""The picture of a deal that Result shares, in the app's colors."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from calls.models import Call
from engine.money import format_dollars

# Layout is in points; drawing at twice the output size and reducing antialiases the shapes.
WIDTH = 540
HEIGHT = 540
OUTPUT_SCALE = 2
SUPERSAMPLING = 2
SCALE = OUTPUT_SCALE * SUPERSAMPLING
GUTTER = 36
CARD_PADDING = 22
CENTER_X = WIDTH / 2

PAGE = "#030712"
GLOW = "#064e3b"
CARD = "#0f172a"
BORDER = "#272e3f"
TEXT = "#f8fafc"
BODY_TEXT = "#cbd5e1"
SECONDARY_TEXT = "#94a3b8"
EMERALD = "#34d399"
PILL = "#07392e"
PILL_BORDER = "#146c4f"
PILL_TEXT = "#a7f3d0"

LOGO_BAR_HEIGHTS = (6, 14, 24, 11, 17, 6)

Box = tuple[float, float, float, float]


class Canvas:
    def __init__(self) -> None:
        size = (WIDTH * SCALE, HEIGHT * SCALE)
        self._image = Image.new("RGB", size, PAGE)
        # radial_gradient is 0 at its center and 181 at the middle of each edge.
        glow = Image.radial_gradient("L").point(lambda value: 200 * max(1 - value / 181, 0) ** 1.6)
        mask = glow.resize((size[0] * 3 // 2, size[1]), Image.Resampling.BILINEAR)
        self._image.paste(GLOW, (-size[0] // 4, -size[1] // 6), mask)
        self._draw = ImageDraw.Draw(self._image)

    def draw_box(self, box: Box, radius: float, fill: str, border: str | None = None) -> None:
        scaled_box = [value * SCALE for value in box]
        self._draw.rounded_rectangle(scaled_box, radius * SCALE, fill, border, width=SCALE)

    def draw_text(
        self, text: str, x: float, y: float, size: float, color: str, anchor: str = "mm"
    ) -> None:
        """Draw `text`, at a smaller size if it is wider than the space between the gutters."""
        font = ImageFont.load_default(size * SCALE)
        overflow = font.getlength(text) / ((WIDTH - 2 * GUTTER) * SCALE)
        if overflow > 1:
            font = ImageFont.load_default(size * SCALE / overflow)
        self._draw.text((x * SCALE, y * SCALE), text, color, font, anchor)

    def encode_png(self) -> bytes:
        buffer = BytesIO()
        self._image.reduce(SUPERSAMPLING).save(buffer, "PNG")
        return buffer.getvalue()


def render_share_image(call: Call) -> bytes:
    """Return a PNG of the deal. It shows no transcript and nothing about the user."""
    if call.agreed_price is None or call.margin_kept_percent is None:
        raise ValueError(f"Call {call.id} has no agreed_price")
    canvas = Canvas()
    _draw_header(canvas, call.sector.name)
    canvas.draw_box((CENTER_X - 74, 116, CENTER_X + 74, 148), 16, PILL, PILL_BORDER)
    label = "Closed on a retry" if call.retry_of else "Deal closed"
    canvas.draw_text(label, CENTER_X, 132, 15, PILL_TEXT)
    canvas.draw_text(format_dollars(call.agreed_price), CENTER_X, 208, 92, TEXT)
    canvas.draw_text(call.product_title, CENTER_X, 274, 19, BODY_TEXT)
    _draw_margin_card(canvas, call, call.margin_kept_percent)
    canvas.draw_text("Say it out loud. ", CENTER_X - 4, 498, 19, TEXT, "rm")
    canvas.draw_text("Hold your price.", CENTER_X - 4, 498, 19, EMERALD, "lm")
    return canvas.encode_png()


def _draw_header(canvas: Canvas, sector_name: str) -> None:
    y = 48
    for index, height in enumerate(LOGO_BAR_HEIGHTS):
        x = GUTTER + index * 5
        canvas.draw_box((x, y - height / 2, x + 2.4, y + height / 2), 1.2, EMERALD)
    canvas.draw_text("Full Ask", GUTTER + 38, y, 21, TEXT, "lm")
    canvas.draw_text(f"{sector_name} practice call", WIDTH - GUTTER, y, 14, SECONDARY_TEXT, "rm")


def _draw_margin_card(canvas: Canvas, call: Call, margin_kept_percent: int) -> None:
    left, right = GUTTER + CARD_PADDING, WIDTH - GUTTER - CARD_PADDING
    canvas.draw_box((GUTTER, 322, WIDTH - GUTTER, 458), 18, CARD, BORDER)
    canvas.draw_text("Margin kept", left, 364, 17, BODY_TEXT, "ls")
    canvas.draw_text(f"{margin_kept_percent}%", right, 366, 28, EMERALD, "rs")

    y = 394
    marker_x = left + (right - left) * margin_kept_percent / 100
    canvas.draw_box((left, y - 4, right, y + 4), 4, BORDER)
    canvas.draw_box((left, y - 4, marker_x, y + 4), 4, EMERALD)
    canvas.draw_box((marker_x - 9, y - 9, marker_x + 9, y + 9), 9, TEXT)
    floor_label = f"Lowest {format_dollars(call.floor_price)}"
    list_label = f"List {format_dollars(call.list_price)}"
    canvas.draw_text(floor_label, left, 428, 15, SECONDARY_TEXT, "lm")
    canvas.draw_text(list_label, right, 428, 15, SECONDARY_TEXT, "rm")
