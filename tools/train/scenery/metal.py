"""How metal looks: a relief that mirrors a made-up room."""

import cv2
import numpy as np

from .brush import blur, scaled, size_of, slopes, tinted
from .dice import LUMA, Array, Dice, rgb

ROOM = 48
_ACROSS, _DOWN = np.meshgrid(*[np.linspace(-1, 1, ROOM, dtype=np.float32)] * 2)
METALS = (rgb(1, 1, 1), rgb(1, 0.95, 0.86), rgb(1, 0.85, 0.62), rgb(1, 0.72, 0.3), rgb(1, 0.6, 0.22))


def metal_colour(dice: Dice, ground: Array) -> Array:
    """Often as light as the ground, or of its very colour, since those are the hard photos."""
    light = float(ground @ LUMA)
    if dice.chance(0.17) and ground.max() < 3 * ground.min():
        return ground * dice.spread(0.4, 1.35) * dice.tint(0.04)
    tint = dice.choice(METALS) * dice.tint(0.09) if dice.chance(0.94) else dice.colour(1) + 0.03
    level = dice.choice(
        (
            light * dice.spread(0.35, 1.8),
            light * dice.spread(0.04, 0.4),
            dice.spread(0.025, 0.95),
            dice.uniform(0.1, 0.95),
        )
    )
    return tint / float(tint @ LUMA) * min(max(level, 0.015), 1.0)


def draw_room(dice: Dice, polish: float) -> Array:
    """The light that a surface of each slope shows, with 1 for a level one."""
    size = (ROOM, ROOM)
    light = polish * (
        0.6 * dice.noise(size, dice.uniform(6, 20)) + dice.gauss(0, 1) * _ACROSS + dice.gauss(0, 1) * _DOWN
    )
    light = np.exp(np.clip(light - light[ROOM // 2, ROOM // 2], -2.6, 2))
    room = scaled(
        np.exp(tinted(dice.noise(size, 18) * np.hypot(_ACROSS, _DOWN), rgb(0.5, 0, -0.6) * polish * dice.random())),
        light,
    )
    for _ in range(dice.randint(1, 3)):
        angle, away = dice.angle(), dice.uniform(0.25, 0.85)
        apart = (_ACROSS - away * np.cos(angle)) ** 2 + (_DOWN - away * np.sin(angle)) ** 2
        room += tinted(
            np.exp(-apart / (away * dice.uniform(0.2, 0.55)) ** 2).astype(np.float32),
            dice.tint(0.25) * dice.spread(1, 14),
        )
    return room


def mirror(room: Array, across: Array, down: Array) -> Array:
    length = np.sqrt(across * across + down * down + 1)
    middle = np.float32((ROOM - 1) / 2)
    return cv2.remap(room, middle * (1 + across / length), middle * (1 + down / length), cv2.INTER_LINEAR)


def shade_metal(dice: Dice, relief: Array, per_mm: float, colour: Array, polish: float) -> Array:
    """`relief` is in millimetres."""
    size = size_of(relief)
    across, down = slopes(blur(relief, per_mm * dice.uniform(0.02, 0.1)) * np.float32(per_mm))
    across += dice.noise(size, per_mm * dice.uniform(8, 30)) * dice.spread(0.015, 0.22)
    down += dice.noise(size, per_mm * dice.spread(0.15, 0.6), dice.spread(1, 8)) * dice.spread(0.01, 0.1)
    wear = (
        dice.noise(size, per_mm * dice.spread(0.8, 8), dice.spread(1, 4), 0)
        * dice.spread(0.03, 0.22)
        * min(1, 2 * polish)
    )
    wear += dice.grain(size) * dice.spread(0.02, 0.18) + np.clip(relief, -0.6, 0) * dice.uniform(
        -0.3, 1.6
    ) * dice.chance(0.7)
    return mirror(draw_room(dice, polish), across, down) * tinted(np.exp(wear), colour)
