"""What keys lie on or are held in front of."""

from collections.abc import Callable

import cv2
import numpy as np

from .brush import blank, blur, fill, oval, over, scaled, size_of, stroke, tinted, unit, write
from .dice import Array, Dice, Size, heading, rgb


def plain(dice: Dice, size: Size, per_mm: float) -> Array:
    light = dice.noise(size, per_mm * dice.spread(0.15, 1)) * dice.spread(0.004, 0.08)
    return tinted(
        np.exp(light + dice.noise(size, per_mm * dice.spread(5, 60)) * dice.spread(0.005, 0.07)), dice.colour(0.25)
    )


def paper(dice: Dice, size: Size, per_mm: float) -> Array:
    """What most people lay a key on. Nickel and shadow are then two greys."""
    fibres = dice.noise(size, per_mm * dice.spread(0.15, 0.6)) * dice.spread(0.004, 0.09)
    return tinted(np.exp(fibres), dice.uniform(0.25, 0.85) * dice.tint(0.08))


def mottled(dice: Dice, size: Size, per_mm: float) -> Array:
    blob, stretch = per_mm * dice.spread(0.3, 3), dice.spread(1, 2.5)
    light = (
        dice.noise(size, blob, stretch)
        + dice.random() * dice.noise(size, blob * 3.5)
        + dice.random() * dice.noise(size, blob / 2.5)
    )
    return np.exp(tinted(light * dice.spread(0.06, 0.55), dice.tint(0.1))) * dice.colour(0.25) * 0.85


def wood(dice: Dice, size: Size, per_mm: float) -> Array:
    angle = dice.angle()
    rings = np.sin(dice.noise(size, per_mm * dice.spread(8, 50), dice.spread(3, 14), angle) * dice.uniform(2, 9))
    light = rings**3 * dice.spread(0.03, 0.35) + dice.noise(size, per_mm * dice.spread(1, 5), 20, angle) * dice.spread(
        0.03, 0.25
    )
    fibres = dice.noise(size, per_mm * dice.spread(0.2, 0.9), dice.spread(3, 25), angle)
    warmth = dice.uniform(0.25, 1.35)
    colour = dice.spread(0.04, 0.75) * np.exp(rgb(0, -0.8, -2) * warmth)
    picture = np.exp(tinted(light + fibres * dice.spread(0.03, 0.3), rgb(0.85, 1, 1.15))) * colour
    if dice.chance(0.35):
        glare = np.maximum(dice.noise(size, per_mm * dice.uniform(15, 50)) - 0.3, 0) * np.maximum(
            fibres + dice.uniform(-0.7, 1), 0
        )
        picture += tinted(glare, rgb(1, 0.9, 0.75) * dice.uniform(0.05, 0.4))
    return picture


def stripes(size: Size, angle: float, pitch: float) -> Array:
    cos, sin = (heading(angle) / pitch).astype(np.float32)
    return np.arange(size[0], dtype=np.float32)[None] * cos + np.arange(size[1], dtype=np.float32)[:, None] * sin


def woven(dice: Dice, size: Size, per_mm: float) -> Array:
    angle, pitch = dice.angle(), max(per_mm * dice.spread(0.6, 6), 2.3) / 6.28
    waver = dice.noise(size, per_mm * 12) * dice.uniform(0, 1.5)
    weave = np.sin(stripes(size, angle, pitch) + waver) + dice.random() * np.sin(
        stripes(size, angle + 1.57, pitch) - waver
    )
    return scaled(plain(dice, size, per_mm), np.exp((weave + 0.6 * dice.grain(size)) * dice.spread(0.04, 0.4)))


def ruled(dice: Dice, size: Size, per_mm: float) -> Array:
    angle, pitch = dice.angle(), per_mm * dice.choice((dice.uniform(4, 10), dice.spread(20, 200)))
    width = max(0.6, pitch * dice.spread(0.01, 0.06))
    lines = np.zeros(size[::-1], np.float32)
    for turn in (0, dice.gauss(1.57, 0.15))[: dice.randint(1, 2)]:
        apart = np.abs((stripes(size, angle + turn, pitch) + dice.random()) % 1 - 0.5) * pitch
        lines = np.maximum(lines, np.clip(width - apart + 0.3, 0, 1))
    return over(plain(dice, size, per_mm), dice.colour() * 0.6, lines * dice.uniform(0.3, 1))


def lettering(dice: Dice, size: Size, height: float) -> Array:
    ink = blank(size)
    left, top = dice.place(size) * 0.5
    for row in range(dice.randint(1, 12)):
        for column in range(dice.randint(1, 4)):
            write(ink, dice, np.array([left + column * height * 6, top + row * height * 1.6]), height)
    turn = cv2.getRotationMatrix2D((size[0] / 2, size[1] / 2), dice.choice((0, 90, dice.uniform(0, 360))), 1)
    return unit(cv2.warpAffine(ink, turn, size))


def printed(dice: Dice, size: Size, per_mm: float) -> Array:
    return over(
        plain(dice, size, per_mm),
        dice.colour(0.3) * dice.choice((0.1, 1)),
        lettering(dice, size, per_mm * dice.spread(2, 12)),
    )


def room(dice: Dice, size: Size, per_mm: float) -> Array:
    """Overlapping boxes, bars and blobs of every size, as shelves and furniture are."""
    picture = np.full((size[1], size[0], 3), dice.colour() ** 0.45 * 255, np.uint8)
    lean, vivid, palette = dice.angle(), dice.random(), [dice.colour() for _ in range(4)]
    for reach in sorted((dice.spread(0.012, 0.5) * max(size) for _ in range(dice.randint(15, 110))), reverse=True):
        at, angle = dice.place(size), lean + dice.choice((0, 1.57)) + dice.gauss(0, dice.choice((0.05, 0.05, 1)))
        radii = (reach, reach * dice.spread(0.04, 1))
        for _ in range(dice.choice((1, 1, 1, 3, 7))):
            colour = dice.colour(vivid) if dice.chance(0.5) else dice.choice(palette) * dice.spread(0.3, 2)
            points = oval(at, radii, angle, dice.choice((2, 8, 30, 30)), dice.choice((5, 24, 24, 24)))
            cv2.fillPoly(
                picture,
                [(points * 16).astype(np.int32)],
                (np.minimum(colour, 1) ** 0.45 * 255).tolist(),
                cv2.LINE_AA,
                4,
            )
            at = at + heading(angle + 1.57) * radii[1] * dice.uniform(2, 3)
    light = dice.noise(size, dice.spread(8, 60)) * 0.25 + dice.noise(
        size, dice.spread(1.5, 5), dice.spread(1, 6)
    ) * dice.spread(0.02, 0.25)
    shaded = scaled(unit(picture) ** 2, np.exp(light))
    for _ in range(dice.randint(0, 2)):
        shaded = over(shaded, dice.colour(), lettering(dice, size, dice.spread(4, 28)))
    return shaded


GROUNDS: dict[Callable[[Dice, Size, float], Array], int] = {
    paper: 26,
    plain: 28,
    mottled: 16,
    wood: 25,
    woven: 6,
    ruled: 10,
    printed: 4,
    room: 6,
}


def draw_ground(dice: Dice, size: Size, per_mm: float) -> Array:
    def one() -> Array:
        return dice.choices(list(GROUNDS), list(GROUNDS.values()))[0](dice, size, per_mm)

    picture = one()
    for _ in range(dice.choice((0, 0, 0, 0, 1, 1, 2))):
        radii = (max(size) * dice.uniform(0.5, 2), max(size) * dice.spread(0.03, 0.5))
        part = unit(fill(blank(size), oval(dice.place(size) * 1.6 - np.array(size) * 0.3, radii, dice.angle(), 30)))
        picture = over(scaled(picture, 1 - dice.random() * blur(part, per_mm * dice.spread(0.5, 5))), one(), part)
    return scuffed(dice, picture, per_mm) if dice.chance(0.35) else picture


def scuffed(dice: Dice, picture: Array, per_mm: float) -> Array:
    size = size_of(picture)
    marks = blank(size)
    for _ in range(dice.randint(1, 25)):
        at = dice.place(size)
        line = np.array([at, at + heading(dice.angle()) * per_mm * dice.spread(0.2, 60)])
        stroke(marks, line, per_mm * dice.spread(0.1, 0.8), dice.randint(40, 255))
    return over(picture, picture * dice.spread(0.2, 3), unit(marks))
