"""The picture of a deal that Result shares, in the app's colors."""

import math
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
VIOLET = "#c4b5fd"
AMBER = "#fbbf24"
PILL = "#07392e"
PILL_BORDER = "#146c4f"
PILL_TEXT = "#a7f3d0"

# The bars of apps/mobile/assets/logo.svg, including their round caps.
LOGO_BAR_HEIGHTS = (4.6, 10.6, 6.6, 14.6, 22.6)
LOGO_BAR_WIDTH = 2.6
LOGO_BAR_SPACING = 4.5

# Pillow's built-in font has one weight, so bold text is outlined by this share of its size.
BOLD_STROKE_RATIO = 0.018

CONFETTI_COUNT = 34
CONFETTI_COLORS = (EMERALD, VIOLET, AMBER, TEXT)
GOLDEN_ANGLE_RAD = math.pi * (3 - math.sqrt(5))

Box = tuple[float, float, float, float]
Point = tuple[float, float]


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

    def draw_line(self, points: list[Point], width: float, color: str) -> None:
        """Draw a polyline with round caps and joins."""
        scaled_points = [(x * SCALE, y * SCALE) for x, y in points]
        self._draw.line(scaled_points, color, round(width * SCALE))
        for point in scaled_points:
            self._draw.circle(point, width * SCALE / 2, color)

    def draw_text(
        self,
        text: str,
        x: float,
        y: float,
        size: float,
        color: str,
        anchor: str = "mm",
        *,
        is_bold: bool = False,
    ) -> None:
        """Draw `text`, at a smaller size if it is wider than the space between the gutters."""
        font = ImageFont.load_default(size * SCALE)
        overflow = font.getlength(text) / ((WIDTH - 2 * GUTTER) * SCALE)
        if overflow > 1:
            font = ImageFont.load_default(size * SCALE / overflow)
        stroke_width = size * SCALE * BOLD_STROKE_RATIO if is_bold else 0
        self._draw.text(
            (x * SCALE, y * SCALE), text, color, font, anchor, stroke_width=stroke_width
        )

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
    _draw_confetti(canvas)
    _draw_badge(canvas)
    label = "Closed on a retry" if call.retry_of else "Deal closed"
    canvas.draw_text(label, CENTER_X, 178, 18, PILL_TEXT, is_bold=True)
    canvas.draw_text(format_dollars(call.agreed_price), CENTER_X, 237, 84, TEXT, is_bold=True)
    canvas.draw_text(call.product_title, CENTER_X, 298, 18, BODY_TEXT)
    _draw_margin_card(canvas, call, call.margin_kept_percent)
    canvas.draw_text("Say it out loud. ", CENTER_X - 4, 501, 19, TEXT, "rm")
    canvas.draw_text("Hold your price.", CENTER_X - 4, 501, 19, EMERALD, "lm")
    return canvas.encode_png()


def _draw_header(canvas: Canvas, sector_name: str) -> None:
    y = 48
    for index, height in enumerate(LOGO_BAR_HEIGHTS):
        x = GUTTER + index * LOGO_BAR_SPACING
        bar = (x, y - height / 2, x + LOGO_BAR_WIDTH, y + height / 2)
        canvas.draw_box(bar, LOGO_BAR_WIDTH / 2, EMERALD)
    canvas.draw_text("Full Ask", GUTTER + 30, y, 20, TEXT, "lm", is_bold=True)
    canvas.draw_text(f"{sector_name} practice call", WIDTH - GUTTER, y, 14, SECONDARY_TEXT, "rm")


def _draw_confetti(canvas: Canvas) -> None:
    """Spread the pieces over an ellipse around the badge, clear of the header and the text."""
    for index in range(CONFETTI_COUNT):
        angle = index * GOLDEN_ANGLE_RAD
        distance = 0.4 + 0.6 * math.sqrt(index / CONFETTI_COUNT)
        x = CENTER_X + 230 * distance * math.cos(angle)
        y = 124 + 50 * distance * math.sin(angle)
        if abs(x - CENTER_X) < 56:
            continue
        dx, dy = 3 * math.cos(3 * angle), 3 * math.sin(3 * angle)
        color = CONFETTI_COLORS[index % len(CONFETTI_COLORS)]
        canvas.draw_line([(x - dx, y - dy), (x + dx, y + dy)], 3.5, color)


def _draw_badge(canvas: Canvas) -> None:
    x, y = CENTER_X, 118
    canvas.draw_box((x - 38, y - 38, x + 38, y + 38), 38, PILL, PILL_BORDER)
    canvas.draw_box((x - 30, y - 30, x + 30, y + 30), 30, EMERALD)
    canvas.draw_line([(x - 12, y + 1), (x - 4, y + 9), (x + 12, y - 8)], 4.5, PILL)


def _draw_margin_card(canvas: Canvas, call: Call, margin_kept_percent: int) -> None:
    left, right = GUTTER + CARD_PADDING, WIDTH - GUTTER - CARD_PADDING
    canvas.draw_box((GUTTER, 336, WIDTH - GUTTER, 464), 18, CARD, BORDER)
    canvas.draw_text("Margin kept", left, 375, 17, BODY_TEXT, "ls")
    canvas.draw_text(f"{margin_kept_percent}%", right, 377, 28, EMERALD, "rs", is_bold=True)

    y = 403
    marker_x = left + (right - left) * margin_kept_percent / 100
    canvas.draw_box((left, y - 4, right, y + 4), 4, BORDER)
    canvas.draw_box((left, y - 4, marker_x, y + 4), 4, EMERALD)
    canvas.draw_box((marker_x - 9, y - 9, marker_x + 9, y + 9), 9, TEXT)
    floor_label = f"Lowest {format_dollars(call.floor_price)}"
    list_label = f"List {format_dollars(call.list_price)}"
    canvas.draw_text(floor_label, left, 436, 15, SECONDARY_TEXT, "lm")
    canvas.draw_text(list_label, right, 436, 15, SECONDARY_TEXT, "rm")
