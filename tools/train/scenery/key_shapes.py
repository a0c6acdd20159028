"""Made-up keys, in millimetres. x runs from the shoulder to the tip, and y across from the blade's middle."""

from dataclasses import dataclass

import cv2
import numpy as np

from .brush import oval
from .dice import Array, Dice

STEP = 0.1


@dataclass
class KeyShape:
    kind: str
    xs: Array
    # How far each edge stands from the middle.
    upper: Array
    lower: Array
    width: float
    head_front: float
    head_width: float
    holes: list[Array]

    @property
    def outline(self) -> Array:
        return np.concatenate([np.stack([self.xs, -self.upper], 1), np.stack([self.xs, self.lower], 1)[::-1]])

    @property
    def tip(self) -> float:
        return float(self.xs[-1])

    @property
    def neck(self) -> float:
        """The mean of the places where the key has widened by a fifth to three fifths of the way to its head."""
        widths = np.where(self.xs < 0.5, self.upper + self.lower, 0)
        levels = self.width + np.linspace(0.2, 0.6, 7) * (widths.max() - self.width)
        return float(np.mean([self.xs[np.nonzero(widths > level)[0][-1]] for level in levels]))

    @property
    def head_centre(self) -> Array:
        return np.array([(self.xs[0] + self.head_front) / 2, 0])


def smooth(edge: Array, millimetres: float) -> Array:
    return cv2.GaussianBlur(edge[None], (0, 1), millimetres / STEP, borderType=cv2.BORDER_REPLICATE)[0]


def cut_depths(dice: Dice, xs: Array, length: float, deepest: float) -> Array:
    count = dice.randint(4, 7) if length < 33 else dice.randint(6, 10)
    places = np.linspace(dice.uniform(0.1, 0.3), dice.uniform(0.8, 0.9), count) * length
    flat, slope = dice.uniform(0.2, 1), dice.uniform(0.65, 1.3)
    depths = [dice.uniform(0.02, 1) * deepest for _ in places]
    if dice.chance(0.2):
        return np.interp(
            xs, [places[0] - 3, *np.stack([places - flat, places + flat], 1).flat], [0, *np.repeat(depths, 2)]
        )
    notches = [depth - slope * np.maximum(np.abs(xs - at) - flat, 0) for at, depth in zip(places, depths, strict=True)]
    return np.maximum(np.max(notches, 0), 0)


def flat_blade(dice: Dice, kind: str, xs: Array, width: float) -> tuple[Array, Array]:
    length, half = xs[-1], np.full_like(xs, width / 2)
    upper, lower = half.copy(), half.copy()
    if kind == "one edge":
        upper -= cut_depths(dice, xs, length, width * dice.triangular(0.15, 0.55, 0.42))
    elif kind == "two edges":
        deepest = width * dice.uniform(0.1, 0.3)
        upper -= cut_depths(dice, xs * 1.25 - 0.25 * length if dice.chance(0.4) else xs, length, deepest)
        lower = upper.copy() if dice.chance(0.7) else lower - cut_depths(dice, xs, length, deepest)
    left = length - xs
    if kind == "one edge":
        point, nose = dice.uniform(-0.35, 0.05) * width, dice.uniform(0.1, 1)
        upper = np.minimum(upper, point + nose + left * dice.uniform(0.6, 1.3))
        lower = np.minimum(lower, -point + nose + left * dice.spread(0.7, 3))
        if dice.chance(0.12):
            lower = np.where(left < dice.uniform(1, 3), np.minimum(lower, -point + nose), lower)
    else:
        nose = width * (dice.uniform(0.05, 0.3) if kind == "two edges" else dice.uniform(0.15, 0.48))
        point_edge = nose + left ** dice.uniform(0.5, 1) * dice.uniform(0.4, 1.3)
        upper, lower = np.minimum(upper, point_edge), np.minimum(lower, point_edge)
    rounding = dice.spread(0.05, 0.4)
    return smooth(upper, rounding), smooth(lower, rounding)


def lever_blade(dice: Dice, xs: Array, width: float) -> tuple[Array, Array]:
    length, bit = xs[-1], dice.uniform(8, 16)
    start = length - bit - dice.uniform(0.3, 9)
    count, height = dice.randint(3, 9), dice.uniform(6, 13)
    steps = np.array([height - dice.uniform(0, 0.55) * height * dice.chance(0.7) for _ in range(count)])
    if dice.chance(0.4):
        # Narrow notches between teeth of nearly full height.
        count = round(bit / dice.uniform(1, 1.9))
        steps = np.array([height - dice.uniform(0.1, 4) * (1 if n % 2 else dice.random() ** 3) for n in range(count)])
    if dice.chance(0.4):
        steps = np.minimum(steps, steps[::-1])
    share = (xs - start) / bit
    teeth = np.where((share > 0) & (share < 1), steps[np.clip((share * count).astype(int), 0, count - 1)], 0)
    shaft = np.minimum(width / 2, 0.8 + (length - xs) * dice.spread(0.8, 8))
    for _ in range(dice.randint(0, 2)):
        shaft = shaft + dice.uniform(0.4, 1.6) * (
            np.abs(xs - dice.triangular(0.1, 0.95, 0.9) * start) < dice.uniform(0.6, 2)
        )
    return smooth(shaft + teeth, 0.08), smooth(shaft + teeth * dice.chance(0.1), 0.08)


def head_edge(dice: Dice, shares: Array) -> Array:
    """The head's width as a share of its widest, from its back (0) to its front (1)."""
    style = dice.random()
    if style < 0.5:
        power = dice.choice((2, 2, dice.uniform(2, 8)))
        edge = (1 - np.abs(2 * shares - 1) ** power) ** (1 / power)
        return edge * (1 - dice.chance(0.3) * dice.uniform(-0.25, 0.6) * (shares - 0.3))
    widest = dice.uniform(0.2, 0.7)
    corners = [0, widest * dice.uniform(0.4, 1), widest + (1 - widest) * dice.uniform(0, 0.7), 1]
    edge = np.interp(shares, corners, [dice.uniform(0.1, 0.6), dice.uniform(0.8, 1), 1, dice.uniform(0.2, 0.6)])
    if style > 0.85:
        stairs = dice.randint(4, 7)
        edge = np.where(shares < widest + dice.uniform(0, 0.3), np.ceil(edge * stairs) / stairs, edge)
    elif style > 0.75:
        edge = edge * (0.9 + 0.1 * np.abs(np.sin(shares * dice.uniform(5, 14) + dice.angle())))
    return smooth(edge, dice.spread(0.05, 1))


def head_holes(dice: Dice, back: float, length: float, width: float) -> list[Array]:
    style = dice.random()
    if style < 0.5:
        radius = dice.uniform(1.7, 3.3)
        return [oval(np.array([back + radius + dice.uniform(2, 4), 0]), (radius, radius))]
    if style < 0.75:
        radii = (dice.uniform(1.5, 3.5), width * dice.uniform(0.12, 0.3))
        return [oval(np.array([back + radii[0] + dice.uniform(2.5, 4), 0]), radii, 0, dice.uniform(1.3, 5))]
    if style < 0.88:
        places = [np.array([back + length * (0.25 + 0.1 * abs(side)), side * width * 0.23]) for side in (-1, 0, 1)]
        return [oval(at, (3.2, 3.2), np.pi * (n % 2 == 0), corners=3) for n, at in enumerate(places)]
    share = dice.uniform(0.22, 0.36)
    return [oval(np.array([back + length * 0.47, 0]), (length * share, width * share))]


def draw_shape(dice: Dice) -> KeyShape:
    kind = dice.choices(("one edge", "two edges", "uncut", "lever"), (49, 21, 17, 13))[0]
    lever = kind == "lever"
    length = dice.uniform(30, 65) if lever else dice.triangular(16, 36, 27)
    width = dice.uniform(3.2, 6) if lever else dice.triangular(5, 10, 8.3)
    if not lever and dice.chance(0.6 if kind == "two edges" else 0.06):
        # A vehicle's.
        length, width = dice.uniform(32, 52), dice.uniform(6, 8.5)
    head_width = max(dice.triangular(16, 34, 24), width + 11)
    head_length = head_width * dice.uniform(0.65 if lever else 0.8, 1.25)
    throat = dice.choice((dice.uniform(0, 2), dice.uniform(0, 5), dice.uniform(3, 12), dice.uniform(3, 9))) * (
        not lever
    )
    back = -throat - head_length * 0.95
    xs = np.arange(back, length, STEP)
    edges = lever_blade(dice, xs, width) if lever else flat_blade(dice, kind, xs, width)

    shares = (xs - back) / head_length
    head = head_width / 2 * head_edge(dice, np.clip(shares, 0.001, 0.999)) * (shares < 1)
    stop = dice.uniform(0, dice.choice((2.2, 2.2, 4))) * (not lever)
    stops = (stop, stop if kind != "one edge" or dice.chance(0.3) else dice.uniform(0, 1.5) * dice.chance(0.3))
    waisted, fillet = dice.chance(0.45), dice.spread(0.05, 1.5)
    crest, flank, sides = dice.uniform(0.3, 2), dice.uniform(1, 3.5), []
    for edge, rise in zip(edges, stops, strict=True):
        shoulder = width / 2 + rise * (np.clip(1 + (xs + crest) / flank, 0, 1) if waisted else 1)
        solid = np.maximum(head, np.where(shares > 0.5, shoulder, 0))
        solid = np.where(shares > 0.7, np.maximum(solid, smooth(solid, fillet)), solid)
        sides.append(np.where(xs < 0, solid, np.maximum(edge, np.where(shares < 1, head, -width))))
    if dice.chance(0.06):
        sides[0] += dice.uniform(2, 5) * (np.abs(shares - dice.uniform(0.3, 0.6)) < 0.18)
    holes = head_holes(dice, back, head_length, head_width)
    if lever and dice.chance(0.7):
        holes = [oval(np.array([back + head_length / 2, 0]), (head_length * 0.3, head_width * 0.32))]
    return KeyShape(kind, xs, sides[0], sides[1], width, -throat, head_width, holes)
