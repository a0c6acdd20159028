"""Seeded chance, noise and colours."""

import colorsys
import math
import random
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]
Size = tuple[int, int]

LUMA = np.array([0.3, 0.59, 0.11], np.float32)
_WHITE_NOISE = np.random.default_rng(0).standard_normal((600, 600)).astype(np.float32)
_SMOOTH_NOISE = cv2.GaussianBlur(np.tile(_WHITE_NOISE, (3, 3)), (0, 0), 2)[600:1200, 600:1200] * 7


def rgb(*channels: float) -> Array:
    return np.array(channels, np.float32)


def heading(angle: float) -> Array:
    return np.array([math.cos(angle), math.sin(angle)])


class Dice(random.Random):
    def chance(self, odds: float) -> bool:
        return self.random() < odds

    def spread(self, least: float, most: float) -> float:
        """Even in the logarithm."""
        return math.exp(self.uniform(math.log(least), math.log(most)))

    def sign(self) -> int:
        return self.choice((-1, 1))

    def angle(self) -> float:
        return self.uniform(0, math.tau)

    def place(self, size: Size) -> Array:
        return np.array([self.uniform(0, size[0]), self.uniform(0, size[1])])

    def grain(self, size: Size) -> Array:
        x, y = (self.randrange(600 - side + 1) if side < 600 else 0 for side in size)
        patch = _WHITE_NOISE[y : y + size[1], x : x + size[0]]
        return patch if patch.shape[::-1] == size else cv2.resize(patch, size)

    def noise(self, size: Size, blob: float, stretch: float = 1, angle: float | None = None) -> Array:
        """Blobs about `blob` pixels across and `stretch` times as long, with a deviation near 1."""
        cos, sin = heading(self.angle() if angle is None else angle) * 4 / max(blob, 0.8)
        warp = np.array([[cos / stretch, sin / stretch, self.uniform(0, 600)], [-sin, cos, self.uniform(0, 600)]])
        flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
        return cv2.warpAffine(_SMOOTH_NOISE, warp, size, flags=flags, borderMode=cv2.BORDER_WRAP)

    def tint(self, deviation: float) -> Array:
        warm, green = self.gauss(0, deviation), self.gauss(0, deviation / 2.5)
        return np.exp(rgb(warm, green, -warm))

    def colour(self, vivid: float = 0.4) -> Array:
        """Linear light: mostly greys and beiges, as rooms are."""
        if not self.chance(vivid):
            return self.triangular(0.1, 0.95, 0.75) ** 2.2 * self.tint(0.12) * rgb(1.04, 1, 0.94)
        return rgb(*colorsys.hsv_to_rgb(self.random(), self.uniform(0.2, 0.9), self.uniform(0.25, 0.95))) ** 2.2

    def word(self) -> str:
        return "".join(self.choices("ABCDEFGHKLMNOPRSTUVWXYZ0123456789aegkst", k=self.randint(2, 9)))
