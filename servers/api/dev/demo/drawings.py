"""Pictures for the demo news posts."""

import io
import math
import random
from collections.abc import Callable

from PIL import Image, ImageDraw

# Pillow draws without antialiasing, so the canvas is twice the size of the result.
WIDTH, HEIGHT = 2400, 1600
CENTRE_X, CENTRE_Y = WIDTH // 2, HEIGHT // 2


def render_drawing(name: str) -> bytes:
    """Return the drawing called name as a PNG."""
    background, draw_subject = DRAWINGS[name]
    image = Image.new("RGB", (WIDTH, HEIGHT), background)
    draw_subject(ImageDraw.Draw(image))
    output = io.BytesIO()
    image.reduce(2).save(output, format="PNG")
    return output.getvalue()


def draw_burger(canvas: ImageDraw.ImageDraw) -> None:
    canvas.ellipse((520, 1200, 1880, 1380), fill="#F2C48D")
    canvas.rounded_rectangle((700, 1090, 1700, 1290), radius=95, fill="#E0984C")
    canvas.rounded_rectangle((660, 930, 1740, 1110), radius=90, fill="#C8642A")
    canvas.rounded_rectangle((700, 850, 1700, 940), radius=45, fill="#E23D3D")
    for x in range(720, 1700, 120):
        canvas.circle((x, 810), 78, fill="#56A845")
    canvas.pieslice((680, 300, 1720, 1280), 180, 360, fill="#EDAA5B")
    for x, y in [(950, 520), (1130, 430), (1330, 470), (1220, 600), (1470, 600), (860, 660)]:
        canvas.ellipse((x - 30, y - 16, x + 30, y + 16), fill="#3F6B35")


def draw_pizza(canvas: ImageDraw.ImageDraw) -> None:
    for radius, colour in [(700, "#FFFFFF"), (620, "#E5A85E"), (530, "#D9452F")]:
        canvas.circle((CENTRE_X, CENTRE_Y), radius, fill=colour)
    for count, distance, radius, phase, colour in [
        (7, 360, 105, 0.0, "#FFF3D6"),
        (3, 140, 90, 0.6, "#FFF3D6"),
        (7, 380, 62, 0.45, "#EE9A94"),
        (5, 235, 36, 0.2, "#3E8E41"),
    ]:
        for index in range(count):
            angle = phase + math.tau * index / count
            centre = (CENTRE_X + distance * math.cos(angle), CENTRE_Y + distance * math.sin(angle))
            canvas.circle(centre, radius, fill=colour)


def draw_doughnuts(canvas: ImageDraw.ImageDraw) -> None:
    generator = random.Random(1)
    for x, y, glaze in [(520, 620, "#FFF6E8"), (1200, 980, "#A9CF7E"), (1880, 620, "#F59BB8")]:
        canvas.circle((x + 20, y + 30), 350, fill="#F5C4D6")
        canvas.circle((x, y), 350, fill="#DD9A52")
        canvas.circle((x, y), 285, fill=glaze)
        for _ in range(36):
            angle, distance = generator.uniform(0, math.tau), generator.uniform(90, 250)
            centre = (x + distance * math.cos(angle), y + distance * math.sin(angle))
            canvas.circle(centre, 13, fill=generator.choice(["#FFFFFF", "#5C8A3A", "#7A4A2B"]))


DRAWINGS: dict[str, tuple[str, Callable[[ImageDraw.ImageDraw], None]]] = {
    "burger": ("#FFE3BF", draw_burger),
    "pizza": ("#CFE6DC", draw_pizza),
    "doughnuts": ("#FFE0EC", draw_doughnuts),
}
