"""A picture being put together from the ground up, under one set of lights."""

from dataclasses import dataclass

import cv2
import numpy as np

from .brush import blur, over, project, scaled, shifted, swept, tinted
from .dice import Array, Dice, Size, heading
from .key_shapes import KeyShape
from .key_sprites import Surroundings, paint_key


@dataclass
class Lamp:
    # Millimetres of shadow, and of blur, for each millimetre of height.
    cast: Array
    softness: float
    # The share of each channel that its shadow takes away.
    shade: Array


@dataclass
class PlacedKey:
    shape: KeyShape
    to_picture: Array
    # From 0 to 1, how much of each pixel was painted over since.
    covered: Array

    def at(self, *millimetres: tuple[float, float]) -> Array:
        return project(np.array(millimetres), self.to_picture)


class Stage:
    def __init__(self, dice: Dice, ground: Array, per_mm: float) -> None:
        self.dice, self.picture, self.per_mm = dice, ground, per_mm
        self.size: Size = (ground.shape[1], ground.shape[0])
        self.keys: list[PlacedKey] = []
        self.contact = dice.uniform(0, 0.85)
        self.lamps = [
            Lamp(
                # Mostly up or down the picture, which in a close-up is across the blade.
                heading(dice.sign() * dice.gauss(1.57, 0.85)) * dice.triangular(0.1, 1.2, 0.55),
                dice.spread(0.04, 0.3),
                1
                - (1 - dice.triangular(0.25, 0.95, 0.7) / (1 + 0.6 * n))
                ** dice.tint(dice.choice((0.08, 0.08, 0.2, 0.55))),
            )
            for n in range(dice.choice((1, 1, 2)))
        ]

    def shade(self, mask: Array, softness: float) -> None:
        self.picture = self.picture * (1 - tinted(blur(mask, softness * self.per_mm), self.lamps[0].shade))

    def lay(self, colours: Array, alpha: Array, height: float, lifted: bool = False) -> None:
        """Paints a thing `height` millimetres above what is under it, with its shadows."""
        left, top, width, rows = cv2.boundingRect((alpha > 0.02).astype(np.uint8))
        if width == 0:
            return
        height *= self.per_mm
        reach = int(2.5 * height) + 2
        box = np.s_[max(0, top - reach) : top + rows + reach, max(0, left - reach) : left + width + reach]
        mask, under = alpha[box], self.picture[box]
        for lamp in self.lamps:
            shadow = (shifted if lifted else swept)(mask, lamp.cast * height)
            under = under * (1 - tinted(blur(shadow, lamp.softness * height), lamp.shade))
        if not lifted:
            under = scaled(under, 1 - self.contact * blur(mask, height * 0.45))
        self.picture[box] = over(under, colours[box] if colours.ndim == 3 else colours, mask)
        for key in self.keys:
            np.maximum(key.covered, alpha, out=key.covered)

    def lay_key(self, shape: KeyShape, to_picture: Array, lift: float = 0) -> PlacedKey:
        middle = project(np.array([[shape.tip / 2, 0]]), to_picture)[0]
        x, y = np.clip(middle, 4, np.array(self.size) - 5).astype(int)
        ground = self.picture[y - 4 : y + 5, x - 4 : x + 5].mean((0, 1))
        per_mm = max(self.per_mm * 1.35, 2.2)
        to_lamp = -np.linalg.solve(to_picture[:2, :2], self.lamps[0].cast)
        setting = Surroundings(ground, ground * (1 - self.lamps[0].shade), to_lamp / np.hypot(*to_lamp))
        sprite = paint_key(self.dice, shape, per_mm, setting)
        layers = cv2.merge([scaled(np.minimum(sprite.colours, 3), sprite.alpha), sprite.alpha])
        layers = blur(layers, 0.33 * per_mm / self.per_mm)
        layers = cv2.warpPerspective(layers, to_picture @ np.linalg.inv(sprite.from_mm), self.size)
        alpha = np.ascontiguousarray(layers[..., 3])
        colours = scaled(layers[..., :3], 1 / np.maximum(alpha, 1e-3))
        self.lay(colours, alpha, lift or self.dice.uniform(1.7, 3), lift > 0)
        self.keys.append(PlacedKey(shape, to_picture, np.zeros_like(alpha)))
        return self.keys[-1]


def placement(dice: Dice, anchor: tuple[float, float], at: Array, angle: float, per_mm: float) -> Array:
    """From millimetres to pixels, through a tilted camera, with `anchor` landing on `at`. Either face may be up."""
    tilt, axis = min(abs(dice.gauss(0, 0.3)), 0.8), heading(dice.angle())
    view = np.eye(3)
    view[:2, :2] -= (1 - np.cos(tilt)) * np.outer(axis, axis)
    view[2, :2] = axis * np.sin(tilt) / dice.uniform(110, 350)
    cos, sin = heading(angle) * per_mm
    centred = np.diag([1, dice.sign(), 1]) @ np.array([[1, 0, -anchor[0]], [0, 1, -anchor[1]], [0, 0, 1]])
    return np.array([[cos, -sin, at[0]], [sin, cos, at[1]], [0, 0, 1]]) @ view @ centred
