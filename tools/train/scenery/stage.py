"""A picture being put together from the ground up, under one set of lights."""

from dataclasses import dataclass

import cv2
import numpy as np

from .brush import blur, over, project, scaled, shifted, tinted
from .dice import Array, Dice, Size, heading
from .key_shapes import KeyShape
from .key_sprites import Surroundings, paint_key
from .metal import METALS


@dataclass
class Lamp:
    # Millimetres of shadow, and of blur, for each millimetre of height.
    cast: Array
    softness: float
    # The share of each channel that its shadow takes away.
    shade: Array


def draw_lamps(dice: Dice, diffuse: bool) -> list[Lamp]:
    def cast() -> Array:
        # Mostly up or down the picture, which in a close-up is across the blade.
        return heading(dice.sign() * dice.gauss(1.57, 0.85)) * dice.triangular(0.1, 1.2, 0.55)

    if diffuse:
        shade = 1 - dice.uniform(0.22, 0.65) ** dice.tint(dice.spread(0.02, 0.2))
        return [
            Lamp(heading(dice.sign() * dice.gauss(1.57, 0.6)) * dice.uniform(0.4, 1.3), dice.uniform(0.12, 0.45), shade)
        ]
    if dice.chance(0.16):
        # A torch or the sun, whose shadow is as black and as sharp as a key.
        return [Lamp(cast(), dice.spread(0.01, 0.1), 1 - dice.spread(0.008, 0.15) * dice.tint(0.3))]
    tints = (0.03, 0.03, 0.08, 0.2, 0.55)
    return [
        Lamp(
            cast(),
            dice.spread(0.05, 0.45),
            1 - (1 - dice.triangular(0.2, 0.92, 0.62) / (1 + 0.6 * n)) ** dice.tint(dice.choice(tints)),
        )
        for n in range(dice.choice((1, 1, 2)))
    ]


def shadow_of(mask: Array, lamp: Lamp, height: float, lifted: bool) -> Array:
    """A shadow is sharp at the foot of what casts it, and softer further out."""
    shares = (1,) if lifted else (0.1, 0.4, 0.7, 1)
    layers = [blur(shifted(mask, lamp.cast * height * share), lamp.softness * height * share) for share in shares]
    return np.asarray(np.maximum.reduce(layers))


@dataclass
class PlacedKey:
    shape: KeyShape
    to_picture: Array
    # From 0 to 1, how much of each pixel was painted over since.
    covered: Array

    def at(self, *millimetres: tuple[float, float]) -> Array:
        return project(np.array(millimetres), self.to_picture)


class Stage:
    def __init__(self, dice: Dice, ground: Array, per_mm: float, diffuse: bool) -> None:
        """`diffuse` light, as from a window, leaves a key's face flat and much the grey of its own soft shadow."""
        self.dice, self.picture, self.per_mm, self.diffuse = dice, ground, per_mm, diffuse
        self.size: Size = (ground.shape[1], ground.shape[0])
        self.keys: list[PlacedKey] = []
        # How dark, and how wide for its height, is the shade that a thing makes by hiding the room's light.
        self.contact, self.contact_reach = dice.uniform(0, 0.85), dice.spread(0.3, 0.9)
        self.lamps = draw_lamps(dice, diffuse)

    def shade(self, mask: Array, softness: float) -> None:
        self.picture = self.picture * (1 - tinted(blur(mask, softness * self.per_mm), self.lamps[0].shade))

    def lay(self, colours: Array, alpha: Array, height: float, lifted: bool = False, glow: Lamp | None = None) -> None:
        """Paints a thing `height` millimetres above what is under it, with its shadows and the light that it throws."""
        left, top, width, rows = cv2.boundingRect((alpha > 0.02).astype(np.uint8))
        if width == 0:
            return
        height *= self.per_mm
        reach = int(2.5 * height) + 2
        box = np.s_[max(0, top - reach) : top + rows + reach, max(0, left - reach) : left + width + reach]
        mask, under = alpha[box], self.picture[box]
        for lamp in [*self.lamps, *filter(None, [glow])]:
            under = under * (1 - tinted(shadow_of(mask, lamp, height, lifted), lamp.shade))
        if not lifted:
            under = scaled(under, 1 - self.contact * blur(mask, height * self.contact_reach))
        self.picture[box] = over(under, colours[box] if colours.ndim == 3 else colours, mask)
        for key in self.keys:
            np.maximum(key.covered, alpha, out=key.covered)

    def lay_key(self, shape: KeyShape, to_picture: Array, lift: float = 0) -> PlacedKey:
        middle = project(np.array([[shape.tip / 2, 0]]), to_picture)[0]
        x, y = np.clip(middle, 4, np.array(self.size) - 5).astype(int)
        ground = self.picture[y - 4 : y + 5, x - 4 : x + 5].mean((0, 1))
        per_mm = max(self.per_mm * 1.35, 2.2)
        to_lamp = -np.linalg.solve(to_picture[:2, :2], self.lamps[0].cast)
        shadow = ground * (1 - self.lamps[0].shade) * (1 - 0.2 * self.contact)
        setting = Surroundings(ground, shadow, to_lamp / np.hypot(*to_lamp), self.diffuse)
        sprite = paint_key(self.dice, shape, per_mm, setting)
        layers = cv2.merge([scaled(np.minimum(sprite.colours, 3), sprite.alpha), sprite.alpha])
        layers = blur(layers, 0.33 * per_mm / self.per_mm)
        layers = cv2.warpPerspective(layers, to_picture @ np.linalg.inv(sprite.from_mm), self.size)
        alpha = np.ascontiguousarray(layers[..., 3])
        colours = scaled(layers[..., :3], 1 / np.maximum(alpha, 1e-3))
        # A polished wall throws the lamp's light back on the table.
        glow = Lamp(
            -self.lamps[0].cast * self.dice.uniform(0.4, 1),
            self.dice.spread(0.05, 0.3),
            -(self.dice.choice(METALS) ** 2) * self.dice.spread(0.08, 0.8),
        )
        self.lay(colours, alpha, lift or self.dice.uniform(1.7, 3), lift > 0, glow if self.dice.chance(0.3) else None)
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
